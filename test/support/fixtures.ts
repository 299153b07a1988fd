import { test as base } from '@playwright/test';
import { openPhone, type App, type PhoneOptions } from './app';
import { createCompany, type Company } from './company';
import { startCustomer, type Customer } from './customer';
import { eventually, expect } from './expect';

type Fixtures = {
  company: Company;
  customer: Customer;
  /** Opens the app on a new phone, and signs the agent in if there is one. */
  phoneOf(agent?, options?: PhoneOptions): Promise<App>;
  /** The same, once its line is registered. */
  lineOf(agent, options?: PhoneOptions): Promise<App>;
};

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async company({}, provide) {
    const company = await createCompany();
    await provide(company);
    company.platform.close();
  },

  async customer({ company }, provide) {
    const customer = await startCustomer(company.id);
    await provide(customer);
    await customer.stop();
  },

  async phoneOf({ browser }, provide) {
    const phones: App[] = [];
    const crashes: Error[] = [];
    await provide(async (agent, options = {}) => {
      const app = await openPhone(browser, undefined, options);
      phones.push(app);
      app.page.on('pageerror', (error) => crashes.push(error));
      if (agent) await app.signIn(agent);
      return app;
    });
    await Promise.all(phones.map((app) => app.putAway()));
    expect(crashes).toEqual([]);
  },

  lineOf: ({ phoneOf }, provide) =>
    provide(async (agent, options) => {
      const app = await phoneOf(agent, options);
      await app.lineReady();
      return app;
    }),
});

export { eventually, expect };
