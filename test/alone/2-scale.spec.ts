import { PAGE_SIZE } from '../../src/domain/limits';
import { restartOffline, type App } from '../support/app';
import { customerNumber, fill } from '../support/bulk';
import { eventually, expect, test } from '../support/fixtures';
import { countReads, takeReads } from '../support/readCounter';

/** React gives an element new props whenever its component renders. Returns the texts of rows that it did that to. */
const renderedAgain = (app: App, testId: string) =>
  app.rows(testId).evaluateAll((rows) =>
    rows.flatMap((row) => {
      const [before, textBefore] = row.seen ?? [];
      row.seen = [row[Object.keys(row).find((key) => key.startsWith('__reactProps'))], row.textContent];
      return before === row.seen[0] && textBefore === row.textContent ? [] : [row.textContent];
    }),
  );

async function scrollUntil(app: App, row, step: number) {
  await app.page.mouse.move(200, 400);
  await eventually(() => app.page.mouse.wheel(0, step).then(() => row.count())).toBeGreaterThan(0);
}

test('with 5,000 contacts, 2,000 conversations and 5,000 messages, screens read and render only what they show', async ({
  company,
  phoneOf,
}) => {
  test.slow();
  await fill(company, { contacts: 5000, conversations: 2000, messages: 5000 });
  const app = await phoneOf(company.maya, { prepare: countReads });
  const count = async (table: string) => (await app.sql(`SELECT count(*) AS n FROM ${table}`))[0].n;
  const readsAtMost = async (pages: number) =>
    expect(await takeReads(app.page)).toBeLessThanOrEqual(pages * PAGE_SIZE + 5);
  await eventually(() => count('threads')).toBe(200);
  expect([await count('conversations'), await count('contacts')]).toEqual([200, 500]);
  expect(await takeReads(app.page)).toBeGreaterThan(700);

  await test.step('a new message renders only its own row', async () => {
    await app.radio('Unassigned').click();
    await expect(app.rows('conversation', 'Rider 0007')).toBeVisible();
    await eventually(() => renderedAgain(app, 'conversation')).toEqual([]);
    await company.customerWrites('News', { channel: 'sms', from: customerNumber(0) });
    await expect(app.rows('conversation', 'News')).toBeVisible();
    expect(await renderedAgain(app, 'conversation')).toEqual([expect.stringContaining('News')]);

    await takeReads(app.page);
    await app.rows('conversation', 'News').click();
    await expect(app.message('News')).toBeInViewport();
    await eventually(async () => (await app.sql('SELECT max(json_array_length(json)) AS n FROM threads'))[0].n).toBe(
      PAGE_SIZE,
    );
    await eventually(() => renderedAgain(app, 'message')).toEqual([]);
    await readsAtMost(1);
    await company.customerWrites('More news', { channel: 'sms', from: customerNumber(0) });
    await expect(app.message('More news')).toBeInViewport();
    expect(await renderedAgain(app, 'message')).toEqual([expect.stringContaining('More news')]);
  });

  await test.step('neither older messages nor a new one move what is being read', async () => {
    const held = [];
    await app.page.route(/Listen\/channel/, (route) =>
      route.request().method() === 'POST' ? held.push(route) : route.continue(),
    );
    const oldest = app.message(/^Message 27 /);
    await scrollUntil(app, oldest, -600);
    await app.page.getByTestId('thread').evaluate((list) => list.scrollTo(0, 0));
    await expect(oldest).toBeInViewport();
    await eventually(() => held.length).toBeGreaterThan(0);
    await oldest.hover();
    const { y } = await oldest.boundingBox();

    await app.page.unrouteAll();
    await expect(app.message(/^Message 28 /)).toBeVisible();
    await eventually(async () => Math.abs((await oldest.boundingBox()).y - y)).toBeLessThan(2);
    await readsAtMost(2);

    await company.customerWrites('While you read', { channel: 'sms', from: customerNumber(0) });
    await eventually(() => app.sql("SELECT 1 FROM threads WHERE search_text LIKE '%while you read%'")).toHaveLength(1);
    await eventually(async () => Math.abs((await oldest.boundingBox()).y - y)).toBeLessThan(2);
    await app.tap('Go to the latest message');
    await expect(app.message('More news')).toBeInViewport();
    await app.tap('Back');
  });

  await test.step('lists page, and search reaches every contact', async () => {
    await scrollUntil(app, app.rows('conversation', 'Rider 0035'), 600);
    await readsAtMost(2);
    await app.tab('Contacts').click();
    await app.field('Search contacts').fill('rider 4999');
    await expect(app.rows('contact')).toHaveText([/Jonas Rider 4999/]);
    await readsAtMost(1.5);
  });

  await test.step('the copy opens after a cold start without a network', async () => {
    await restartOffline(app);
    await app.field('Search conversations').fill('rider 0199');
    await app.rows('conversation', 'Rider 0199').click();
    await expect(app.message()).toHaveCount(6);
  });
});
