const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer of src/ imports only itself and the layers after it. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['store'],
  ['services'],
  ['theme', 'i18n', 'translations', 'assets', 'types', 'utils'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map(higherName => ({
      target: layer.map(name => `src/${name}`),
      from: `src/${higherName}`,
      // Every layer may use the API's types.
      except: higherName === 'store' ? ['./api/generated.ts'] : [],
      message: `src/${higherName} is a higher layer.`,
    })),
);

const featureZones = readdirSync('src/screens').map(feature => ({
  target: `src/screens/${feature}`,
  from: 'src/screens',
  except: [`./${feature}`],
  message: 'Move code that features share to src/components or src/hooks.',
}));

const entryPointZones = [
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'e2e', 'scripts', 'test'],
    message: 'The release bundle must not contain development code.',
  },
  {
    target: [
      'src/*',
      'src/!(services)/**',
      'src/services/*',
      '{dev,e2e,test}/**',
    ],
    from: 'src/services/native',
    message: 'Get a native adapter from useDependencies().',
  },
];

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', 'ios/', 'server/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-i18next',
              importNames: ['Trans'],
              message:
                'Trans parses markup in interpolated values. Use RichText.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                "The package root bundles every icon. Import 'lucide-react-native/icons/<name>'.",
            },
          ],
          patterns: [
            {
              group: ['**/store/api'],
              allowTypeImports: true,
              importNamePattern:
                '^use(Lazy)?List(Bookings|HelpMessages|Looks|Redemptions|Referrals|Rewards)Query$',
              message:
                'Only the infinite query of a paged list is kept up to date. Use useList<Name>PagesInfiniteQuery.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{dev,e2e,src,test}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/__tests__/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(.*[a-z-])?([lL]abel|[tT]itle|[tT]ext|[hH]int|[mM]essage)',
              'placeholder',
            ],
          },
          words: { exclude: [/^\P{Letter}+$/u] },
        },
      ],
    },
  },
]);
