import { expect, test } from '@playwright/test';
import { shell } from '../support/admin';

test('npm run dev names a busy port in one line', async () => {
  // The tests' own stack holds the ports.
  expect(await shell('npm run -s dev')).toEqual({
    code: 1,
    stdout: '',
    stderr: 'Port 8081 is in use. Stop whatever holds it.\n',
  });
});
