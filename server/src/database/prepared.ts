import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

class Slot {
  constructor(readonly name: PropertyKey) {}
}

/**
 * A query that is built once for each engine, then run with new values. Building is most of what a small
 * query costs, so those on the path of every write go through this. `build` gets a stand-in for each
 * value, which it may only pass on as a parameter.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byEngine = new Map<unknown, CompiledQuery<Row>>();
  const standIns = new Proxy({} as Values, { get: (_target, name) => new Slot(name) });
  return async (db, values) => {
    const engine = db.getExecutor().adapter.constructor;
    const query = byEngine.get(engine) ?? build(db, standIns).compile();
    byEngine.set(engine, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
