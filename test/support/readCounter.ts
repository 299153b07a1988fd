import type { Page } from '@playwright/test';

/**
 * Runs in the page, and counts as Firestore bills: every document of a new listen (at least one), then each that
 * changes or leaves it, and one per transaction read or count. The emulator resends a query's whole result on every
 * change, so results are compared with the one before.
 */
function install() {
  const targets = new Map();
  window.documentsRead = 0;

  function count({ targetChange, documentChange }) {
    for (const id of documentChange?.targetIds ?? []) {
      const { name, updateTime } = documentChange.document;
      const { versions, unconfirmed } = targets.get(id);
      if (versions.get(name) !== updateTime) window.documentsRead++;
      versions.set(name, updateTime);
      unconfirmed.delete(name);
    }
    for (const id of targetChange?.targetIds ?? []) {
      const type = targetChange.targetChangeType;
      if (type === 'ADD') targets.set(id, { versions: new Map(), unconfirmed: new Set(), isNew: true });
      const target = targets.get(id);
      if (type === 'RESET') target.unconfirmed = new Set(target.versions.keys());
      if (type !== 'CURRENT') continue;
      window.documentsRead += target.unconfirmed.size + Number(target.isNew && target.versions.size === 0);
      target.unconfirmed.forEach((name) => target.versions.delete(name));
      Object.assign(target, { unconfirmed: new Set(), isNew: false });
    }
  }

  const realFetch = window.fetch;
  window.fetch = async (...args) => {
    const response = await realFetch(...args);
    if (!/Listen\/channel.*RID=rpc/.test(response.url)) return response;
    const decoder = new TextDecoder();
    let unread = '';
    const counter = new TransformStream({
      transform(chunk, out) {
        // Each frame is its length, a line break, and a list of numbered messages.
        unread += decoder.decode(chunk, { stream: true });
        for (let head; (head = /^\d+\n/.exec(unread)?.[0]) && unread.length >= head.length + Number(head);) {
          const end = head.length + Number(head);
          JSON.parse(unread.slice(head.length, end)).forEach(([, [message]]) => count(message));
          unread = unread.slice(end);
        }
        out.enqueue(chunk);
      },
    });
    return new Response(response.body.pipeThrough(counter), response);
  };
  new PerformanceObserver((list) => {
    window.documentsRead += list.getEntries().filter(({ name }) => /:(batchGet|runAggregationQuery)/.test(name)).length;
  }).observe({ type: 'resource' });
}

export const countReads = (page: Page) => page.addInitScript(install);

/** How many documents were read since the last time this was asked. */
export const takeReads = (page: Page): Promise<number> =>
  page.evaluate(() => {
    const count = window.documentsRead;
    window.documentsRead = 0;
    return count;
  });
