import { AsyncLocalStorage } from 'node:async_hooks';

/** A value that follows one piece of work through its awaits. */
export function createScope<Value>() {
  const storage = new AsyncLocalStorage<Value>();
  let open = 0;
  return {
    current: () => storage.getStore(),
    async run<Result>(value: Value, work: () => Promise<Result>): Promise<Result> {
      open++;
      try {
        return await storage.run(value, work);
      } finally {
        // Before Node 24, a storage slows every promise in the process for as long as it is enabled.
        if (--open === 0) storage.disable();
      }
    },
  };
}
