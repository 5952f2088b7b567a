import { join } from 'node:path';
import { includeIgnoreFile } from '@eslint/compat';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;

/** On both sides, a feature may import only those before it. */
const features = [
  'accounts',
  'organisations',
  'catalogue',
  'availability',
  'schedule',
  'notifications',
  'bookings',
  'closures',
  'members',
  'removal',
];

const featureOrder = (side) =>
  features.map((feature, index) => ({
    target: `${side}/src/features/${feature}`,
    from: `${side}/src/features`,
    except: features.slice(0, index + 1),
    message: `A feature imports only those before it: ${features.join(', ')}.`,
  }));

const layers = [
  {
    target: 'domain/src',
    from: ['app', 'server'],
    except: ['node_modules'],
    message: 'The domain imports neither side.',
  },
  { target: 'app/src', from: 'server', message: 'The app reaches the server only through the contract.' },
  { target: 'server/src', from: 'app', message: 'The server imports nothing of the app.' },
  { target: 'app/src/features', from: 'app/src/navigation', message: 'Navigation is above the features.' },
  {
    target: ['components', 'core', 'store', 'hooks', 'constants', 'delivery'].map(
      (layer) => `app/src/${layer}`,
    ),
    from: ['app/src/features', 'app/src/navigation'],
    message: 'Shared layers know no feature and no navigator.',
  },
  { target: 'server/src/core', from: 'server/src', except: ['core'], message: 'Core knows no feature.' },
  {
    target: 'server/src/features',
    from: 'server/src',
    except: ['core', 'features'],
    message: 'A feature imports only core and other features.',
  },
];

// TypeScript checks globals itself, and eslint-plugin-import would serialise the whole list for every import.
const expoWithoutGlobals = expo.map((part) => ({
  ...part,
  languageOptions: { ...part.languageOptions, globals: {} },
}));

const tests = ['**/test/**', '**/__tests__/**', '**/__mocks__/**', '**/*.test.*', '**/jest.*', 'e2e/**'];

export default defineConfig(
  includeIgnoreFile(join(root, '.gitignore')),
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { files: ['app/**'], extends: [expoWithoutGlobals] },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    extends: [importPlugin.flatConfigs.typescript],
    // Following imports into packages takes minutes, and tsc checks those already.
    settings: {
      'import/resolver': { typescript: { project: join(root, 'app', 'tsconfig.json') } },
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: Infinity },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: root, zones: [...layers, ...featureOrder('app'), ...featureOrder('server')] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // An unhandled rejection ends a Node process.
    files: ['server/src/**/*.ts', 'scripts/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['app/**/*.test.*', 'app/**/jest.*', 'app/test/**'], languageOptions: { globals: globals.jest } },
);
