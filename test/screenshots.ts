// `npm run screenshots`: every screen into build/screens, and the README's row into docs/screens.
import { chromium } from '@playwright/test';
import { cpSync } from 'node:fs';
import { browserOptions } from '../dev/launcher/browser';
import { openPhone } from './support/app';
import { createCompany } from './support/company';
import { startCustomer } from './support/customer';
import { withStack } from './support/stack';
import { stillness, tour } from './support/tour';

const SIZES = { 390: 844, 320: 568 };
const IN_README = {
  inbox: 'light-390/all',
  conversation: 'light-390/conversation',
  call: 'light-390/active-call',
  phone: 'dark-390/phone',
  team: 'dark-390/team',
};

withStack(async () => {
  const browser = await chromium.launch(browserOptions());
  for (const colorScheme of ['light', 'dark']) {
    for (const [width, height] of Object.entries(SIZES)) {
      const company = await createCompany();
      const customer = await startCustomer(company.id);
      const app = await openPhone(browser, undefined, {
        colorScheme,
        viewport: { width: Number(width), height },
        deviceScaleFactor: 1.5,
      });
      await tour(app, company, customer, async (name) => {
        await stillness(app);
        await app.page.screenshot({ path: `build/screens/${colorScheme}-${width}/${name}.png` });
      });
      await Promise.all([app.putAway(), customer.stop()]);
    }
  }
  for (const [name, source] of Object.entries(IN_README))
    cpSync(`build/screens/${source}.png`, `docs/screens/${name}.png`);
});
