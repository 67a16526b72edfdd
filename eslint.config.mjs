import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A layer may import only the layers after it.
const API_LAYERS = [
  'adapters',
  'server.ts',
  'app.ts',
  'routes',
  'realtime',
  'jobs',
  'middleware',
  'views',
  'services',
  'db',
  'lib',
  'types',
];
const APP_LAYERS = ['adapters', 'navigation', 'screens', 'components', 'hooks', 'state', 'lib', 'theme', 'types'];

const TEST_FILES = ['**/test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

function buildLayerZones(sourceDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${sourceDirectory}/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `${sourceDirectory}/${upperLayer}`),
  }));
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'e2e/output', '{apps/mobile,dev}/{android,ios}']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // TypeScript checks these, without parsing every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...buildLayerZones('apps/api/src', API_LAYERS),
            ...buildLayerZones('apps/mobile/src', APP_LAYERS),
            { target: 'apps/mobile/App.tsx', from: 'apps/mobile/src/adapters' },
            {
              target: ['apps/api/src', 'apps/mobile/src', 'apps/mobile/App.tsx', 'apps/mobile/index.ts', 'packages'],
              from: 'dev',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/**', 'dev/client/**', 'packages/contracts/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'FinalizationRegistry', 'Iterator', 'Temporal', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
);
