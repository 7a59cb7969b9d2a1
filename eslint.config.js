const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Allows the files under src/`directory` to import, from src, only `allowedDirectories`. */
function restrictImports(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.venv', '**/.expo', 'server/build', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['*.js', 'dev/**/*.{js,mjs}', 'benchmarks/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: './dev' },
            restrictImports('theme', []),
            restrictImports('utils', []),
            restrictImports('store', ['utils']),
            restrictImports('components', ['theme', 'utils']),
            restrictImports('api', ['store', 'utils', 'components/toast.ts']),
          ],
        },
      ],
    },
  },
]);
