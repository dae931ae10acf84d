import { definitionOf } from '../records/collections';
import { recordTypeOf, verbOf, type CommandType } from '../rules/commands';

export interface Route {
  method: 'POST' | 'PATCH' | 'DELETE';
  /** A creation carries its id in the body instead. */
  path: string;
}

export function routeOf(type: CommandType): Route {
  const { path } = definitionOf(recordTypeOf(type));
  switch (verbOf(type)) {
    case 'create':
      return { method: 'POST', path };
    case 'update':
      return { method: 'PATCH', path: type === 'profile.update' ? path : `${path}/:id` };
    case 'delete':
      return { method: 'DELETE', path: `${path}/:id` };
    case 'revertPayout':
      return { method: 'POST', path: `${path}/:id/revert-payout` };
  }
}
