const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** What each folder of src/ may import besides itself. docs/architecture.md explains the layers. */
const BASE = ['domain', 'lib'];
const DEVICE = ['native/device.ts', 'native/permissionGate.ts'];
const VIEW = [...BASE, 'theme', 'ui', 'hooks', 'calls/call.ts'];
const LAYERS = {
  domain: [],
  lib: [],
  theme: [],
  api: BASE,
  storage: BASE,
  native: BASE,
  tasks: BASE,
  media: [...BASE, ...DEVICE],
  sync: [...BASE, ...DEVICE, 'api', 'storage'],
  calls: [...BASE, ...DEVICE, 'api', 'sync'],
  alerts: [...BASE, ...DEVICE, 'api', 'sync', 'calls'],
  auth: [...BASE, ...DEVICE, 'api', 'storage', 'sync', 'calls', 'alerts', 'media'],
  providers: ['auth', 'services.ts'],
  ui: [...BASE, 'theme'],
  hooks: [...BASE, ...DEVICE, 'api', 'storage', 'sync', 'calls', 'auth', 'media', 'providers', 'ui'],
  components: VIEW,
  screens: [...VIEW, 'components', 'navigation/routes.ts'],
  navigation: [...VIEW, 'screens'],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowed],
  })),
  { target: 'functions', from: 'src', except: ['domain'] },
  { target: ['src', 'functions', 'App.tsx', 'index.ts'], from: ['dev', 'test', 'scripts', 'bench'] },
];

const forbid = (files, ...group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', 'functions/lib', 'test-results', '**/.expo']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every imported package, and TypeScript checks the same things.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  forbid(['src/domain/**'], 'react*', 'expo*', 'firebase*'),
  forbid(['src/{api,storage,sync,calls,alerts,auth,media}/**'], 'react', 'react-native'),
  forbid(['src/{storage,sync,calls,alerts,hooks,components,screens}/**'], 'firebase*'),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
