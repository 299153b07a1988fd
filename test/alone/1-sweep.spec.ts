import { runSweep } from '../../dev/launcher/emulators';
import { read } from '../support/company';
import { expect, test } from '../support/fixtures';

// First, because switching triggers off and on moves the address that the emulator gives a schedule.
test('the scheduled function marks a silent agent offline', async ({ company }) => {
  await company.setStatus(company.maya, 'available', Date.now() - 91_000);
  expect((await runSweep()).ok).toBe(true);
  expect(await read(`agents/${company.maya.id}`)).toMatchObject({ status: 'offline', chosenStatus: 'available' });
});
