import express from 'express';
import { once } from 'node:events';
import { HOST, PORTS, PROJECT } from '../addresses';
import { buildFolder, startProgram } from './programs';

export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'emulator',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT,
  EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: HOST,
};

export async function startMetro() {
  const metro = startProgram('expo', ['start', 'dev', '--web', '--localhost', '--port', String(PORTS.app)], EXPO_ENV);
  await metro.listening(PORTS.app);
  return metro;
}

/** A production build of the browser entry, for tests and measurements. */
export const exportApp = () =>
  startProgram('expo', ['export', '--platform', 'web', '--output-dir', buildFolder('web'), 'dev'], EXPO_ENV).finished();

export const serveExport = () =>
  once(
    express()
      .use(express.static(buildFolder('web')))
      .listen(PORTS.app, HOST),
    'listening',
  );
