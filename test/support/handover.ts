import type { Page } from '@playwright/test';
import { browserOptions } from '../../dev/launcher/browser';
import { changeAddress } from './stack';

export { changeAddress };

/** A browser that, like a person's own, sends media from its network address and never from loopback. */
export function onWifi() {
  const options = browserOptions();
  return { ...options, args: options.args.filter((flag) => !flag.includes('allow-loopback')) };
}

/** Changes the address and reports it to netinfo, as a phone's system does and a desktop browser does not. */
export async function leaveNetwork(page: Page, subnet: number) {
  changeAddress(subnet);
  await page.evaluate(
    (type) => {
      Object.defineProperty(navigator.connection, 'type', { value: type, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    },
    subnet % 2 ? 'wifi' : 'cellular',
  );
}
