import type { Page } from '@playwright/test';

/** Runs in the page. Counts the documents that Firestore's listeners and transactions are sent, which is what it bills. */
function install() {
  const realFetch = window.fetch;
  window.documentsRead = 0;
  window.fetch = async (...args) => {
    const response = await realFetch(...args);
    if (!response.url.includes('/Listen/channel') || !response.body) return response;
    const decoder = new TextDecoder();
    const counter = new TransformStream({
      transform(chunk, out) {
        window.documentsRead +=
          decoder.decode(chunk, { stream: true }).match(/"document(Change|Delete|Remove)"/g)?.length ?? 0;
        out.enqueue(chunk);
      },
    });
    return new Response(response.body.pipeThrough(counter), response);
  };
  new PerformanceObserver((list) => {
    window.documentsRead += list.getEntries().filter(({ name }) => /:(batchGet|runAggregationQuery)/.test(name)).length;
  }).observe({ type: 'resource' });
}

export const countReads = (page: Page) => page.addInitScript(`var __name = (fn) => fn; (${install})()`);

/** How many documents were read since the last time this was asked. */
export const takeReads = (page: Page): Promise<number> =>
  page.evaluate(() => {
    const count = window.documentsRead;
    window.documentsRead = 0;
    return count;
  });
