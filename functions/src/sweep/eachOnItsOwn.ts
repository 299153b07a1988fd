import { warn } from 'firebase-functions/logger';

/** One failure must not stop the rest of the sweep, and the next sweep tries it again. */
export async function eachOnItsOwn<T>(items: T[], run: (item: T) => Promise<unknown>): Promise<void> {
  for (const result of await Promise.allSettled(items.map(run))) {
    if (result.status === 'fulfilled') continue;
    // Only the kind of error is logged: its message could quote a customer.
    const { name, code } = result.reason as { name?: string; code?: number };
    warn('A sweep step failed and will run again', { name, code });
  }
}
