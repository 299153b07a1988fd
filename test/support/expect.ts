import { expect as playwrightExpect } from '@playwright/test';

// Set here and not in Playwright's config, because the benchmark and the screenshots run without it.
export const expect = playwrightExpect.configure({ timeout: 30_000 });

/** Polls until the value matches. */
export const eventually = (read: () => unknown, message?: string) =>
  expect.poll(read, { message, intervals: [25, 50, 100] });
