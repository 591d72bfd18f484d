const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['storage', 'services', 'specs'],
  ['domain', 'styles', 'utils'],
];

function restrictImports(files, directories) {
  // Screens may import the route types.
  const pattern = {
    regex: `^(\\.\\.?/)+(${[...directories, 'dev', 'test', 'bench'].join('|')})/(?!routes$)`,
    message: 'Imports point one way; see docs/architecture.md.',
  };
  const iconPattern = {
    regex: '^lucide-react-native$',
    message: 'Import each icon by path; the package root adds 2.3 MB.',
    allowTypeImports: true,
  };
  const hermesPattern = {
    regex: '^d3-array$',
    importNames: ['median', 'medianIndex', 'quantile', 'quantileIndex'],
    message:
      'These need Float64Array.from(iterator), which is empty on Hermes.',
  };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [pattern, iconPattern, hermesPattern]},
      ],
    },
  };
}

module.exports = [
  {ignores: ['**/build/', 'coverage/', 'ios/Pods/', 'vendor/']},
  ...reactNativeConfig,
  {rules: {'react/react-in-jsx-scope': 'off'}},
  ...typescriptEslint.configs.strictTypeChecked.map(config => ({
    ...config,
    files: ['**/*.{ts,tsx,mts}'],
  })),
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      'no-void': 'off',
      // `memo(function Name() {})` names the component for React's tools.
      '@typescript-eslint/no-shadow': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
    },
  },
  {
    ...typescriptEslint.configs.disableTypeChecked,
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx,mts}'],
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx,mts}'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
  },
  restrictImports(['App.tsx', 'index.js'], []),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      layer.map(directory => `src/${directory}/**`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
  {
    files: ['src/{stores,storage,services}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map(name => ({
          name,
          message: 'Android stops JavaScript timers on lock. Use Clock.',
        })),
      ],
    },
  },
];
