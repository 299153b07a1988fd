import { createStore } from '../lib/store';
import type { Local } from '../storage/local';

const MARKS_KEPT = 300;

/** The highest count seen for each recent key, kept across restarts. */
export function openHighWaterMarks(local: Local, name: string) {
  const { get, listen, set } = createStore(new Map(local.documents.get<[string, number][]>(name)));
  return {
    get,
    listen,

    /** Returns false when the mark was that high already. */
    raise(key: string, count: number): boolean {
      if (count <= (get().get(key) ?? 0)) return false;
      const others = [...get()].filter(([other]) => other !== key).slice(1 - MARKS_KEPT);
      set(new Map([...others, [key, count]]));
      local.documents.set(name, [...get()]);
      return true;
    },
  };
}
export type HighWaterMarks = ReturnType<typeof openHighWaterMarks>;
