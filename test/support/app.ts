import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { APP_URL } from '../../dev/addresses';
import { eventually, expect } from './expect';
import { addInstruments } from './instruments';

/** One agent's phone, worked as the agent would work it. */
export function drive(page: Page) {
  const role = (kind) => (name: string | RegExp) => page.getByRole(kind, { name, exact: true });
  const app = {
    page,
    /** SIP messages, in order. */
    sent: [] as string[],
    received: [] as string[],

    button: role('button'),
    field: role('textbox'),
    radio: role('radio'),
    toggle: role('switch'),
    dialog: role('dialog'),
    text: (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tab: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }),
    rows: (testId: string, hasText?: string | RegExp) => page.getByTestId(testId).filter({ hasText, visible: true }),
    message: (text?: string | RegExp) => app.rows('message', text),
    tap: (name: string | RegExp) => app.button(name).click(),

    async submitSignIn({ workspaceId, email, password }) {
      await app.field('Workspace code').fill(workspaceId);
      await app.field('E-mail').fill(email);
      await page.getByLabel('Password').fill(password);
      await app.tap('Sign in');
    },

    async signIn(agent) {
      await app.submitSignIn(agent);
      await expect(app.tab('Inbox')).toBeVisible();
    },

    async signOut() {
      await app.tab('Profile').click();
      await app.tap('Sign out');
    },

    async openConversation(name: string, filter = 'Mine') {
      await app.radio(filter).click();
      await app.rows('conversation', name).click();
      await expect(app.button('More actions')).toBeVisible();
    },

    async choose(action: string) {
      await app.tap('More actions');
      await app.dialog('Conversation').getByRole('button', { name: action }).click();
    },

    async send(text: string) {
      await app.field('Message').fill(text);
      await app.tap('Send');
    },

    async addContact(name: string, phone: string, notes = '') {
      await app.tab('Contacts').click();
      await app.tap('Add contact');
      await app.field('Name').fill(name);
      await app.field('Phone').fill(phone);
      await app.field('Notes').fill(notes);
      await app.tap('Save');
    },

    async setStatus(status: string) {
      await app.tab('Profile').click();
      await app.radio(new RegExp(`^${status}`)).click();
    },

    lineReady: () => page.waitForFunction(() => services.account.get().session?.calls.line.state.get() === 'ready'),

    async dial(number: string) {
      await app.tab('Phone').click();
      await app.field('Number').fill(number);
      await app.tap('Call');
    },

    /** The emulator keeps running a vanished page's listeners, which would slow every later write. */
    async putAway() {
      await app.setOffline(false);
      await page.evaluate(() => services.account.signOut());
      await page.context().close();
    },

    setOffline: (offline: boolean) => page.context().setOffline(offline),
    setHandset: (changes) => page.evaluate((state) => handset.set(state), changes),
    handset: () => page.evaluate(() => handset.get()),
    instrument: (name: string) => page.evaluate((reading) => instruments[reading](), name),
    hears: (pitch: number) => eventually(() => app.instrument('pitchHeard')).toBe(pitch),
    sql: (query: string) => page.evaluate((sql) => services.account.get().session.local.db.all(sql), query),
  };

  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => app.sent.push(String(payload)));
    socket.on('framereceived', ({ payload }) => app.received.push(String(payload)));
  });
  return app;
}
export type App = ReturnType<typeof drive>;

export type PhoneOptions = BrowserContextOptions & { query?: string; prepare?(page: Page): Promise<unknown> };

/** A browser context per phone, since SQLite in a browser belongs to one tab. */
export async function openPhone(browser: Browser, agent?, { query = '', prepare, ...options }: PhoneOptions = {}) {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, ...options });
  const app = drive(await context.newPage());
  await addInstruments(app.page);
  await prepare?.(app.page);
  await app.page.goto(APP_URL + query);
  if (agent) await app.signIn(agent);
  return app;
}

/** A clock that runs normally until the test moves it. */
export const withClock = (time?: number): PhoneOptions => ({ prepare: (page) => page.clock.install({ time }) });

/** Holds every phone's commit until all have made theirs, so that each has read the data before any has changed it. */
export async function inARace(apps: App[], act: (app: App, index: number) => Promise<unknown>) {
  const held = [];
  const hold = (route) => (held.push(route) > apps.length ? route.continue() : undefined);
  for (const { page } of apps) await page.route(/documents:commit/, hold);
  await Promise.all(apps.map(act));
  await eventually(() => held.length).toBe(apps.length);
  await Promise.all(held.map((route) => route.continue()));
}

/** Restarts the app with no network. Its own files still load, as they would from the phone's storage. */
export async function restartOffline(app: App) {
  await app.page.context().route(`${APP_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // Chromium takes a page served this way for a public one.
  await app.page.context().grantPermissions(['local-network-access']);
  await app.setOffline(true);
  await app.page.reload();
}
