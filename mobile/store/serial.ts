export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Gives a function that runs tasks one after another, whether or not the earlier ones failed. */
export function serial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
