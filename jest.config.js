const SOURCE = '\\.[jt]sx?$';
// Only the root preset finds Expo's Babel settings in a project that has none of its own.
const [transformer, babel] = require('jest-expo/jest-preset').transform[SOURCE];

function project(displayName, platform, folder, settings) {
  const compile = [transformer, { ...babel, caller: { ...babel.caller, platform } }];
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${folder}/**/*.test.ts?(x)`],
    modulePathIgnorePatterns: ['<rootDir>/build'],
    // Lucide's icons are .mjs files.
    transform: { [SOURCE]: compile, '\\.mjs$': compile },
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|lucide|@?firebase))'],
    setupFiles: ['<rootDir>/test/fakes/setUp.ts'],
    ...settings,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('unit', 'ios', 'unit'),
    project('ios', 'ios', 'adapters'),
    project('android', 'android', 'adapters'),
    // Needs the emulators and the PBX, and so Firebase's Node build.
    project('entry', 'android', 'entry', {
      testEnvironment: '<rootDir>/test/entry/environment.js',
      resolver: '<rootDir>/test/entry/resolver.js',
    }),
  ],
};
