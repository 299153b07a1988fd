/** The work's result, or `late` when it takes too long. The work itself carries on. */
export function orAfter<T, Late>(timeout: number, late: Late, work: Promise<T>): Promise<T | Late> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(late), timeout);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For work that nothing waits on and that is done again later, such as refreshing a cache. */
export function bestEffort(work: Promise<unknown> | undefined): void {
  // Only the kind of error is logged: its message could quote a customer.
  work?.catch((error: { code?: string; name?: string }) => console.info('Skipped:', error?.code ?? error?.name));
}

/** Runs tasks that share a key one after another, whatever became of the one before. */
export function createLanes() {
  const tails = new Map<string, Promise<unknown>>();
  return <T>(key: string, task: () => Promise<T>): Promise<T> => {
    const result = (tails.get(key) ?? Promise.resolve()).then(task);
    const tail: Promise<unknown> = result.catch(() => {}).then(() => tails.get(key) === tail && tails.delete(key));
    tails.set(key, tail);
    return result;
  };
}

/** Runs every task after the one before. */
export function createLane() {
  const lanes = createLanes();
  return <T>(task: () => Promise<T>) => lanes('', task);
}
