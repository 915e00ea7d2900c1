import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const app = 'apps/mobile/src';

/** Imports run one way: screens → hooks → diary, api, lib → core. */
const mayNotImport = (folders, forbidden) => ({
  files: folders.map(folder => `${app}/${folder}/**/*.{ts,tsx}`),
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import icons one by one: the barrel adds 2 MB.',
          },
        ],
        patterns: [
          {
            // `diary/components` is the diary's screens, not its store.
            regex: `^(\\.\\./)+(?!diary/components)(${forbidden.join('|')})(/|$)`,
            allowTypeImports: true,
            message:
              'Imports run one way: screens → hooks → diary, api, lib → core.',
          },
        ],
      },
    ],
  },
});

// NativeWind drops or misreads these on phones, and a browser would not show it.
const unmirroredClass =
  '/(^|\\s)(-?(m|p)[lr]-|-?(left|right)-\\d|border-[selr](-|\\s|$)|text-(start|end|right)|space-x-|rtl:|ltr:)/';

export default defineConfig(
  {
    ignores: [
      '**/dist',
      'out',
      'data',
      'test-results',
      'apps/mobile/{android,ios}',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {languageOptions: {globals: globals.node}},
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'tools/**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false, properties: false}},
      ],
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: [
      '**/{test,__tests__,e2e}/**/*.{js,ts,tsx}',
      '**/*.test.ts',
      'apps/mobile/*.js',
    ],
    languageOptions: {globals: {...globals.jest, ...globals.browser}},
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: [`${app}/**/*.{ts,tsx}`],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/lassName$/] :matches(Literal[value=${unmirroredClass}], TemplateElement[value.raw=${unmirroredClass}])`,
          message:
            'This class does not mirror on phones. Use ms-, me-, ps-, pe-, start-, end- or gap-.',
        },
      ],
    },
  },
  mayNotImport(
    ['screens', 'components', 'navigation'],
    ['api', 'diary', 'lib', 'session', 'state'],
  ),
  mayNotImport(['hooks'], ['screens', 'components', 'navigation']),
  mayNotImport(
    ['diary', 'api', 'lib', 'session', 'state', 'i18n', 'themes'],
    ['screens', 'components', 'navigation', 'hooks'],
  ),
  {
    files: ['packages/core/src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$)',
              message: 'Core has no React, Node or I/O.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The clock is passed in.',
        },
      ],
    },
  },
);
