import { defineConfig } from '@playwright/test';
import { browserOptions } from './dev/launcher/browser';

// test/run.ts starts the emulators, the PBX and the app first. Each test makes a workspace of its own.
export default defineConfig({
  timeout: 120_000,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: browserOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    // There is one customer's phone.
    { name: 'calls', testDir: 'test/calls', workers: 1 },
    { name: 'server', testDir: 'test/server' },
    { name: 'screens', testDir: 'test/screens' },
    // These change the network or switch triggers off for everyone, so test/run.ts runs them on their own.
    { name: 'alone', testDir: 'test/alone', workers: 1 },
  ],
});
