import { readFileSync } from 'node:fs';
import { addSampleData } from '../../dev/seed/seed';
import { sine, wavFile } from '../../scripts/tone';
import type { App } from './app';
import type { Company } from './company';
import type { Customer } from './customer';
import { expect } from './expect';

const AMARA = '+14155550132';
const LONG_NAME = { name: 'Maximiliane von Hohenzollern-Sigmaringen 🚲🎉', address: '+4915112345678' };

/** Walks through every screen and sheet, as an agent and then as a supervisor, stopping at each. */
export async function tour(app: App, company: Company, customer: Customer, stopAt: (name: string) => Promise<unknown>) {
  const at = (name: string, landmark) =>
    expect(landmark.first())
      .toBeVisible()
      .then(() => stopAt(name));
  const sheet = async (name: string, opener: string | RegExp, title: string, closer = 'Dismiss') => {
    await app.tap(opener);
    await at(name, app.dialog(title));
    await app.tap(closer);
  };
  const media = (mimeType: string, bytes: Buffer, fields = {}) => ({
    from: LONG_NAME,
    media: { mimeType, base64: bytes.toString('base64'), ...fields },
  });

  await addSampleData(company.id, company.agents);
  await app.submitSignIn({ ...company.maya, workspaceId: 'larksper' });
  await at('sign-in', app.text('Workspace not found'));
  await app.signIn(company.maya);
  await app.tap('Check');
  await at('reachability', app.text('Yes, you can'));
  await app.tap('Back');
  await at('inbox', app.rows('conversation'));
  await app.openConversation('Amara');
  await at('conversation', app.message());
  await sheet('menu', 'More actions', 'Conversation');
  await sheet('attach', 'Attach', 'Send', /^Voice message/);
  await at('recording', app.text('0:01'));
  await app.tap('Discard recording');
  await app.field('Message').fill('/');
  await at('quick-reply-picker', app.button(/^\/hello/));
  await app.setOffline(true);
  await app.send('Yes, it settles after a few rides.');
  await at('offline', app.button('Retry'));
  await app.tap('Back');
  await sheet('unsent', 'Review', 'Did not go through', 'Discard');
  await app.setOffline(false);

  await app.openConversation('Rafael');
  await at('closed-window', app.button('Choose a template'));
  await app.tap('Choose a template');
  await sheet('template', /^Back in stock/, 'Back in stock (en)');
  await app.tap('Back');
  await app.tab('Phone').click();
  await at('phone', app.rows('call-back'));
  await app.lineReady();
  await customer.calls('101', AMARA);
  await at('incoming-call', app.dialog('Incoming call').getByText('Amara Okafor'));
  await app.tap('Accept');
  await at('active-call', app.page.getByRole('timer').filter({ hasNotText: '0:00' }));
  await sheet('transfer', 'Transfer', 'Transfer to');
  await sheet('keypad', 'Keypad', 'Active call', 'Minimise call');
  await app.tab('Contacts').click();
  await at('contacts', app.rows('contact'));
  await app.tap('Hang up');
  await app.tap(/^Amara Okafor/);
  await at('contact', app.button(/^WhatsApp/));
  await sheet('channels', 'Message Amara Okafor', 'Message by');
  await sheet('confirm', 'Delete contact', 'Delete this contact?', 'Cancel');
  await app.tap('Back');
  await app.tab('Profile').click();
  await at('profile', app.radio(/^Available/));
  await app.tap('Quick replies');
  await at('quick-replies', app.button(/^\/hello/));
  await app.tap(/^\/hello/);
  await at('quick-reply', app.field('Shortcut'));
  await app.tap('Back');
  await app.tap('Back');
  await app.signOut();

  await app.signIn(company.priya);
  await app.tap('Later');
  await app.radio('All').click();
  await at('all', app.rows('conversation'));
  await Promise.all([company.setStatus(company.maya, 'available'), company.setStatus(company.tomas, 'busy')]);
  await app.tap('Team');
  await at('team', app.text(/4 open/));
  await app.tap(/^Maya Chen/);
  await at('workload', app.rows('conversation'));
  await sheet('reassign', 'Reassign Amara Okafor', 'Reassign');
  await app.tap('Back');
  await app.tap('Back');
  await app.radio('Mine').click();
  await at('empty', app.text('No conversations yet'));

  await company.customerWrites(
    'مرحباً، هل يمكنني تغيير موعد الصيانة إلى يوم السبت؟ 🙏',
    media('image/png', readFileSync('assets/icon.png')),
  );
  await company.customerWrites(undefined, media('audio/wav', wavFile(12, sine(330)), { durationSec: 12 }));
  await company.customerWrites(
    `https://example.com/${'a'.repeat(60)}`,
    media('application/pdf', Buffer.alloc(90_000), { fileName: 'Warranty claim, signed.pdf' }),
  );
  await app.openConversation('Maximiliane', 'Unassigned');
  await at('media', app.button(/^Warranty/));
}

/** Resolves once sheets have finished sliding in. */
export const stillness = (app: App) =>
  app.page.waitForFunction(() => {
    const picture = document.body.innerHTML;
    window.stillFor =
      picture === window.lastPicture || document.querySelector('[role=timer]:only-of-type') ? window.stillFor + 1 : 0;
    window.lastPicture = picture;
    return window.stillFor >= 3;
  });
