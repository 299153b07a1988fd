import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import CallKeep from 'react-native-callkeep';
import type { Permissions, PermissionState } from './device';

function toState({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** callkeep needs these permissions, and then a switch that only the agent can turn on. */
async function askForCallingAccount() {
  const apiLevel = Number(Platform.Version);
  const needed: Permission[] = [
    'android.permission.RECORD_AUDIO',
    'android.permission.CALL_PHONE',
    apiLevel < 30 ? 'android.permission.READ_PHONE_STATE' : 'android.permission.READ_PHONE_NUMBERS',
  ];
  const optional: Permission[] = apiLevel < 31 ? [] : ['android.permission.BLUETOOTH_CONNECT'];
  const answers = await PermissionsAndroid.requestMultiple([...needed, ...optional]);

  if (needed.some((permission) => answers[permission] === 'never_ask_again')) return Linking.openSettings();
  const isAllowed = needed.every((permission) => answers[permission] === 'granted');
  if (isAllowed && !(await CallKeep.hasPhoneAccount())) {
    await Linking.sendIntent('android.telecom.action.CHANGE_PHONE_ACCOUNTS');
  }
}

export const permissions: Permissions = {
  async check(kind) {
    if (kind === 'microphone') return toState(await getRecordingPermissionsAsync());
    if (kind === 'notifications') return toState(await getPermissionsAsync());
    if (Platform.OS !== 'android') return 'notNeeded';
    return (await CallKeep.hasPhoneAccount()) ? 'granted' : 'askable';
  },

  ask(kind) {
    if (kind === 'microphone') return requestRecordingPermissionsAsync();
    return kind === 'notifications' ? requestPermissionsAsync() : askForCallingAccount();
  },

  openSettings: () => Linking.openSettings(),
};
