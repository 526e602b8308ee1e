const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The layers of src/, highest first. A layer imports only itself and the layers after it. */
const LAYERS = ['App', 'screens', 'components', 'hooks', 'store', 'services', 'lib', 'constants'];

const PACKAGE_ROOTS = [
  {
    name: '@expo/vector-icons',
    message: 'Import @expo/vector-icons/Ionicons: the root bundles every icon font.',
  },
  { name: 'date-fns', message: 'Import date-fns/<function>: the root bundles every function.' },
  { name: 'date-fns/locale', allowTypeImports: true, message: 'Import date-fns/locale/<code>.' },
];
const PARENT_IMPORTS = {
  regex: '^\\.\\./|^@/\\.\\./',
  message: 'Use the @/ alias outside the current directory. src/ never imports dev/.',
};
const IMPURE_PACKAGES = {
  regex: '^(react|expo|axios|zustand|node:|@(react|expo|gorhom|tanstack))',
  message: 'lib/ and constants/ are pure TypeScript, with no React and no I/O.',
};

function restrictLayerImports(layer, index) {
  const higherLayers = LAYERS.slice(0, index).map((higherLayer) => ({
    regex: `^@/${higherLayer}(/|$)`,
    message: `${layer} must not import the higher layer ${higherLayer}.`,
  }));
  const impurePackages = index >= LAYERS.indexOf('lib') ? [IMPURE_PACKAGES] : [];
  const patterns = [PARENT_IMPORTS, ...higherLayers, ...impurePackages];
  return {
    files: [`src/${layer}.tsx`, `src/${layer}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_ROOTS, patterns }] },
  };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'formatToParts' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((member) => ({ ...member, message: 'Hermes does not implement it on every platform.' }));

const UNRELIABLE_ON_PHONES = [
  {
    object: 'Intl',
    property: 'DateTimeFormat',
    message: 'iOS ignores its calendar option. Use date-fns.',
  },
  { object: 'I18nManager', message: 'It changes only after a restart. Use useLocale().direction.' },
  { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.' },
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
    message: 'Use start/end spacing, which mirrors in right-to-left languages.',
  },
  {
    selector: 'Property[key.name=/^(textTransform|signDisplay|numberingSystem)$/]',
    message: 'This option is ignored on iOS or ignores the app language.',
  },
  {
    selector:
      'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector:
      'ImportDeclaration[source.value="react-native-svg"] > ImportSpecifier[imported.name=/^(Text|TSpan)$/]',
    message: 'Android draws SVG text glyph by glyph. Use AppText.',
  },
  {
    selector: 'Literal[value="web"], Property[key.name="web"]',
    message: 'src/ has no code path for the browser preview. Supply it from dev/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['*.ts', '{src,dev,scripts,e2e}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    extends: [typescriptEslint.configs.strictTypeChecked],
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'max-lines': ['error', 300],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...UNRELIABLE_ON_PHONES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    // `require` is the only synchronous way to load a module lazily, and it is untyped.
    files: ['src/lib/i18n/*Loaders.ts'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
  LAYERS.map(restrictLayerImports),
]);
