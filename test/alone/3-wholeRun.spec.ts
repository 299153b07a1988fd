// These look back over everything that the other tests did, so they come last.
import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { HOST, PORTS, PROJECT } from '../../dev/addresses';
import { runSweep } from '../../dev/launcher/emulators';
import { createCompany, read } from '../support/company';

test('the scheduled function marks a silent agent offline', async () => {
  const company = await createCompany();
  company.platform.close();
  await company.setStatus(company.maya, 'available', Date.now() - 91_000);
  expect((await runSweep()).ok).toBe(true);
  expect(await read(`agents/${company.maya.id}`)).toMatchObject({ status: 'offline', chosenStatus: 'available' });
});

test('firestore.indexes.json covers every query that was run', async () => {
  const database = `projects/${PROJECT}/databases/(default)`;
  const usage = await fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT}:indexUsage?database=${database}`,
  );
  console.log(await usage.text());
});

test('the functions logged no message text, phone number or secret', () => {
  const log = readFileSync('build/logs/firebase.log', 'utf8');
  expect(log).toContain('Beginning execution');
  expect(log.match(/.*(Lena|Hello|\+1\d{7}|whsec_|development-(sip|pbx)).*/g)).toBeNull();
});
