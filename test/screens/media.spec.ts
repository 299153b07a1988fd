import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { AGENT_PITCH } from '../../dev/launcher/browser';
import { sine, wavFile } from '../../scripts/tone';
import { MAX_MEDIA_BYTES } from '../../src/domain/limits';
import { withClock, type App } from '../support/app';
import { eventually, expect, test } from '../support/fixtures';
import { pitchOf } from '../support/pitch';

const MICROPHONE = 'Hold to record a voice message';

async function holdUntil(app: App, time: string) {
  await app.button(MICROPHONE).hover();
  await app.page.mouse.down();
  await app.page.waitForFunction((wanted) => document.querySelector('[role=timer]')?.textContent >= wanted, time);
}

async function attach(app: App, source: RegExp, file: object) {
  await app.tap('Attach');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(source)]);
  await chooser.setFiles(file);
}

async function openThread(company, phoneOf, options?) {
  await company.conversationOf(company.maya);
  const app: App = await phoneOf(company.maya, options);
  await app.openConversation('Lena Ortiz');
  return app;
}

test('acceptance 7: holding the microphone for 4 seconds sends about 4 seconds that the recipient can play', async ({
  company,
  phoneOf,
}) => {
  const app = await openThread(company, phoneOf);
  await holdUntil(app, '0:04');
  await app.page.mouse.up();
  await eventually(() => company.platform.replies).toHaveLength(1);

  const { base64, durationSec } = company.platform.replies[0].media;
  const sound = await app.page.evaluate(async (encoded) => {
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(Uint8Array.fromBase64(encoded).buffer);
    return { seconds: audio.duration, samples: [...audio.getChannelData(0).slice(16_000, 16_800)] };
  }, base64);
  expect([4, 5]).toContain(durationSec);
  expect(Math.abs(sound.seconds - durationSec)).toBeLessThan(1);
  expect(pitchOf(sound.samples.map((sample) => sample * 32767))).toBe(AGENT_PITCH);

  await app.tap('Play voice message');
  await expect(app.text(/^0:0\d \/ 0:0[45]$/)).toBeVisible();
  expect(await app.instrument('microphonesOpen')).toBe(0);
});

test('acceptance 8: half a second on the microphone sends nothing, and nor does sliding to cancel', async ({
  company,
  phoneOf,
}) => {
  const app = await openThread(company, phoneOf, withClock());
  const now = Date.now();
  await app.page.clock.setFixedTime(now);
  await holdUntil(app, '0:00');
  await app.page.clock.setFixedTime(now + 500);
  await app.page.mouse.up();
  await expect(app.text('Hold the microphone to record, release to send')).toBeVisible();

  await holdUntil(app, '0:00');
  await app.page.clock.setFixedTime(now + 5000);
  await app.page.mouse.move(100, 800, { steps: 5 });
  await app.page.mouse.up();
  await app.send('Only this');
  await eventually(company.platform.texts).toEqual(['Only this']);
  expect(await app.instrument('microphonesOpen')).toBe(0);
});

test('a recording made without holding stops at 300 s and is sent, and a refused microphone offers Settings', async ({
  company,
  phoneOf,
}) => {
  const app = await openThread(company, phoneOf, withClock());
  await app.tap('Attach');
  await app.tap(/^Voice message/);
  await expect(app.page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await app.page.clock.fastForward(320_000);
  await expect(app.page.getByRole('timer')).toHaveText('5:00');
  await eventually(() => app.instrument('microphonesOpen')).toBe(0);
  await app.tap('Send');
  await eventually(() => company.platform.replies).toMatchObject([{ media: { durationSec: 300 } }]);

  await app.setHandset({ refused: ['microphone'] });
  await app.tap(MICROPHONE);
  await app.tap('Open Settings');
  expect(await app.handset()).toMatchObject({ opened: 'Settings' });
  expect(await app.instrument('microphonesOpened')).toBe(1);
});

test('a customer’s 300 s message plays with seek and speed, one at a time, and SMS offers no recording', async ({
  company,
  phoneOf,
}) => {
  const voice = (seconds: number) => ({
    channel: 'sms',
    media: { mimeType: 'audio/wav', base64: wavFile(seconds, sine(330)).toString('base64') },
  });
  await company.conversationOf(company.maya, 'Long', voice(300));
  await company.customerWrites('Short', voice(40));
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  const [long, short] = [app.message('Long'), app.message('Short')];

  await long.getByLabel('Play voice message').click();
  await expect(long).toContainText(/0:0\d \/ 5:00/);
  await eventually(
    async () => (await long.getByTestId('waveform').locator('div').first().boundingBox()).height,
  ).toBeGreaterThan(10);
  await long.getByRole('slider').click();
  await expect(long).toContainText(/2:[34]\d \/ 5:00/);
  await long.getByLabel('Speed 1×').click();
  await expect(long.getByLabel('Speed 1.5×')).toBeVisible();

  await short.getByLabel('Play voice message').click();
  await expect(long.getByLabel('Play voice message')).toBeVisible();
  await expect(short).toContainText(/\/ 0:40/);
  await expect(app.button(MICROPHONE).or(app.button('Attach'))).toHaveCount(0);
});

test('photos and files go both ways up to 5 MB, and a larger one is refused before sending', async ({
  company,
  phoneOf,
}) => {
  const photo = readFileSync('assets/icon.png');
  const largest = randomBytes(MAX_MEDIA_BYTES);
  const app = await openThread(company, phoneOf);
  await attach(app, /^File/, {
    name: 'big.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.concat([largest, Buffer.of(0)]),
  });
  await expect(app.text('This file is over the 5 MB limit')).toBeVisible();
  await attach(app, /^Photo/, { name: 'bike.png', mimeType: 'image/png', buffer: photo });
  await app.tap('Send');
  await attach(app, /^File/, { name: 'manual.pdf', mimeType: 'application/pdf', buffer: largest });
  await app.tap('Send');

  await eventually(() => company.platform.replies.map(({ media }) => media.fileName)).toEqual([
    'bike.png',
    'manual.pdf',
  ]);
  expect(Buffer.from(company.platform.replies[1].media.base64, 'base64').equals(largest)).toBe(true);

  await company.customerWrites('Receipt', {
    media: { mimeType: 'text/plain', fileName: 'receipt.txt', base64: btoa('Paid') },
  });
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(/^receipt\.txt/)]);
  expect(readFileSync(await download.path(), 'utf8')).toBe('Paid');
  await company.customerWrites('The scratch', { media: { mimeType: 'image/png', base64: photo.toString('base64') } });
  await app.message('The scratch').getByLabel('View photo').click();
  await expect(app.dialog('Photo').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});
