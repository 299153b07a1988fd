import { system } from '../fakes/telephony';
import { getApps, deleteApp } from 'firebase/app';
import { getApp as getAdminApp, deleteApp as deleteAdminApp } from 'firebase-admin/app';
import { defineTask } from 'expo-task-manager';
import BackgroundService from 'react-native-background-actions';
import { waitFor } from '@testing-library/react-native';
import { startCustomerPhone } from '../../dev/customer/phone';
import { EXPO_ENV } from '../../dev/launcher/expo';
import { startServices } from '../../src/services';
import { microphone } from '../fakes/webrtc';
import { createCompany, LENA, read } from '../support/company';

jest.mock('../../src/services', () => ({
  startServices: jest.fn(jest.requireActual('../../src/services').startServices),
}));
jest.mock('react-native-webrtc', () => jest.requireActual('../fakes/webrtc'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('../fakes/notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  const checked = (key: string) => /^[\w.-]+$/.exec(key)[0];
  return {
    items,
    getItemAsync: async (key) => items.get(checked(key)) ?? null,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'readable when locked',
    // This phone is locked, so an item saved any other way cannot be read.
    setItemAsync: async (key, value, { keychainAccessible }) =>
      keychainAccessible === 'readable when locked' && items.set(checked(key), value),
    deleteItemAsync: async (key) => items.delete(checked(key)),
  };
});

const until = (check: () => unknown) => waitFor(check, { timeout: 30_000 });

test('the real entry point takes a call from ring to hang-up with no screen mounted', async () => {
  Object.assign(process.env, EXPO_ENV);
  Object.assign(globalThis, { fetch: globalThis.nodeFetch, WebSocket: globalThis.NodeWebSocket });
  const company = await createCompany();
  const customer = await startCustomerPhone();
  const status = async () => (await read(`agents/${company.maya.id}`)).status;
  const shown = () => Object.values(system.calls);

  try {
    jest.requireActual('../../index');
    const { account } = startServices.mock.results[0].value;
    await account.signIn({ ...company.maya, workspace: company.id });
    expect([...jest.requireMock('expo-secure-store').items.keys()]).toEqual([
      expect.stringContaining('authUser'),
      'holder',
    ]);
    await until(() => expect(BackgroundService.start).toHaveBeenCalledTimes(1));

    await customer.call(company.id, LENA.address, '101');
    await until(() => expect(shown()).toEqual([{ handle: LENA.address, state: 'ringing' }]));
    // The push for the same call arrives through the background task, and must not ring a second time.
    const [{ createdAt, ...ring }] = await company.all('notifications');
    await defineTask.mock.calls[0][1]({
      data: { data: { dataString: JSON.stringify({ ...ring, expiresAt: ring.expiresAt.toMillis() }) } },
    });
    expect(microphone.isOpen).toBe(false);

    system.answer(ring.callId);
    await until(async () =>
      expect([shown()[0].state, await status(), microphone.isOpen]).toEqual(['active', 'onCall', true]),
    );

    await customer.hangUp();
    await until(async () => expect([shown(), await status(), microphone.isOpen]).toEqual([[], 'available', false]));
    await until(async () => expect(await company.all('callRecords')).toMatchObject([{ result: 'answered' }]));
    expect(system.history).toEqual([ring.callId]);

    await account.signOut();
    expect(account.get()).toEqual({ phase: 'signedOut' });
    expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
    expect([...jest.requireMock('expo-secure-store').items]).toEqual([]);
  } finally {
    company.platform.close();
    await Promise.all([customer.stop(), ...getApps().map(deleteApp), deleteAdminApp(getAdminApp())]);
  }
}, 180_000);
