export type FirebaseSettings = { apiKey: string; projectId: string; appId: string; emulatorHost?: string };

function required(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`${name} is not set. Copy .env.example to .env and fill it in.`);
  return value.trim();
}

export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines only variables that are written out in full.
  return {
    apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: required('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: required('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    emulatorHost: process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST,
  };
}
