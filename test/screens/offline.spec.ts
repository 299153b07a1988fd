import { restartOffline, withClock } from '../support/app';
import { read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

test('acceptance 6: a message sent in airplane mode fails, waits for Retry, and is then sent once', async ({
  company,
  phoneOf,
}) => {
  const id = await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  await app.setOffline(true);
  await app.send('Are you there?');
  await expect(app.message('Are you there?')).toHaveText([/FailedNo connection/]);

  await app.setOffline(false);
  await company.customerWrites('Back online');
  await expect(app.message('Back online')).toBeVisible();
  expect(company.platform.attempts).toEqual([]);
  await app.button('Retry').dblclick();
  await expect(app.message('Are you there?')).toHaveText([/Sent$/]);
  await eventually(company.platform.texts).toEqual(['Are you there?']);
  expect((await company.messages(id)).filter(({ direction }) => direction === 'out')).toHaveLength(1);
});

test('on a silently dead link a message fails after 15 s, and does not slip out when the link returns', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya, withClock());
  await app.openConversation('Lena Ortiz');
  const held = [];
  await app.page.route(/documents:batchGet/, (route) => (held.push(route) > 1 ? route.continue() : undefined));
  await app.send('Stuck');
  await expect(app.message('Stuck')).toHaveText([/Sending$/]);
  await eventually(() => held).toHaveLength(1);
  await app.page.clock.fastForward(15_000);
  await expect(app.message('Stuck')).toContainText('Failed');

  await held[0].continue();
  await app.send('Next');
  await eventually(company.platform.texts).toEqual(['Next']);
});

test('a message whose acknowledgement was lost shows as sent once the server turns out to have it', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  await app.page.route(/documents:commit/, (route) => route.fetch().then(() => route.abort()));
  await app.send('Got through');
  await eventually(company.platform.texts).toEqual(['Got through']);
  await expect(app.message('Got through')).toHaveText([/Sent$/]);
  await eventually(() => app.sql('SELECT id FROM unsent_replies')).toEqual([]);
});

test('a cold start without a network opens the cache, and writes made there survive a kill and replay', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya, 'Never opened on this phone');
  const free = await company.customerWrites('Anyone?', {
    channel: 'webchat',
    from: { name: 'Dev Patel', address: 'v1' },
  });
  const app = await phoneOf(company.maya);
  await eventually(() => app.sql('SELECT conversation_id FROM threads')).toHaveLength(2);

  await restartOffline(app);
  await app.openConversation('Lena Ortiz');
  await expect(app.message('Never opened on this phone')).toBeVisible();
  await app.tap('Back');
  await app.openConversation('Dev Patel', 'Unassigned');
  await app.tap('Assign to me');
  await expect(app.text('Web chat · Maya Chen')).toBeVisible();
  await app.tap('Back');
  await app.addContact('Sam Porter', '+14155550199');
  await app.addContact('Lena again', '555 0101', 'Prefers mornings');

  await app.page.reload();
  await expect(app.rows('conversation')).toHaveCount(2);
  await app.tab('Contacts').click();
  await app.field('Search contacts').fill('p');
  await expect(app.rows('contact')).toHaveText([/Dev Patel/, /Sam Porter/]);

  await app.setOffline(false);
  await eventually(() => read(`conversations/${free}`)).toMatchObject({ assigneeId: company.maya.id });
  await app.tab('Inbox').click();
  await app.tap('Review');
  await expect(app.dialog('Did not go through')).toContainText(
    /Contact already exists[^]*Lena again[^]*Prefers mornings/,
  );
  expect((await company.all('contacts')).map(({ name }) => name).sort()).toEqual([
    'Dev Patel',
    'Lena Ortiz',
    'Sam Porter',
  ]);
});

test('a connection that stalled in the background is replaced when the app resumes', async ({ company, phoneOf }) => {
  // From `stall` on, every stream that is already open delivers nothing more and never closes.
  function stallable() {
    const realFetch = window.fetch;
    let generation = 0;
    window.stall = () => generation++;
    window.fetch = async (...args) => {
      const [born, response] = [generation, await realFetch(...args)];
      if (!response.url.includes('/Listen/channel')) return response;
      const gate = (pass) => (born === generation ? pass() : new Promise(() => {}));
      const stream = new TransformStream({
        transform: (chunk, out) => gate(() => out.enqueue(chunk)),
        flush: () => gate(() => {}),
      });
      return new Response(response.body.pipeThrough(stream), response);
    };
  }
  await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya, {
    prepare: (page) => Promise.all([page.clock.install(), page.addInitScript(stallable)]),
  });
  await eventually(() => app.sql('SELECT conversation_id FROM threads')).toHaveLength(1);
  await app.setHandset({ screen: 'home' });
  await app.page.evaluate(() => window.stall());
  await company.customerWrites('While you were away');
  await expect(app.rows('notification')).toHaveCount(1);
  expect(JSON.stringify(await app.sql('SELECT json FROM conversations'))).not.toContain('While you were away');

  await app.page.clock.fastForward(9000);
  await app.setHandset({ screen: 'app' });
  await expect(app.rows('conversation', 'While you were away')).toBeVisible();
});
