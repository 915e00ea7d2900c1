import {dirname, relative, resolve} from 'node:path';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const app = 'apps/mobile/src';

const ONE_WAY =
  'Imports run one way: screens → hooks → session → diary, api → lib → core.';

/** The folders that each folder may import. Types may come from anywhere. */
const LAYERS = {
  lib: [],
  i18n: [],
  themes: [],
  diary: ['lib'],
  api: ['lib'],
  state: ['i18n'],
  session: ['api', 'diary', 'i18n', 'lib', 'state'],
  hooks: ['api', 'diary', 'i18n', 'lib', 'session', 'state', 'themes'],
  components: ['hooks', 'i18n', 'themes'],
  navigation: ['components', 'hooks', 'screens'],
};

/** An area of screens may import those before it, so no two import each other. */
const AREAS = [
  'signIn',
  'privacy',
  'shop',
  'water',
  'mood',
  'fasting',
  'reminders',
  'target',
  'meals',
  'activity',
  'workouts',
  'routine',
  'progress',
  'profile',
  'setup',
  'today',
];

const mayImport = (folder, allowed) => ({
  files: [`${app}/${folder}/**/*.{ts,tsx}`],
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
            regex: `^#/(?!(${allowed.join('|')})(/|$))`,
            allowTypeImports: true,
            message: ONE_WAY,
          },
          {
            regex: '^#/screens/\\w+/components/',
            message: "An area's components are its own.",
          },
        ],
      },
    ],
    'app/stay-in-folder': ['error', resolve(import.meta.dirname, app, folder)],
  },
});

/** A relative path that left its folder would slip past the rules above. */
const stayInFolder = {
  meta: {schema: [{type: 'string'}]},
  create: context => ({
    'Literal.source[value=/^\\.\\./]'(node) {
      const target = resolve(dirname(context.filename), node.value);
      const isInside = folder => !relative(folder, target).startsWith('..');
      if (
        isInside(resolve(import.meta.dirname, app)) &&
        !isInside(context.options[0])
      )
        context.report({node, message: 'Import other folders through #/.'});
    },
  }),
};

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
    plugins: {
      'react-hooks': reactHooks,
      app: {rules: {'stay-in-folder': stayInFolder}},
    },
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
  ...Object.entries(LAYERS).map(([layer, allowed]) =>
    mayImport(layer, allowed),
  ),
  ...AREAS.map((area, place) =>
    mayImport(`screens/${area}`, [
      'components',
      ...LAYERS.components,
      ...AREAS.slice(0, place).map(earlier => `screens/${earlier}`),
    ]),
  ),
  {
    files: ['packages/core/src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|(zod|adhan|fastest-levenshtein)$)',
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
