import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import AREAS from './areas.json' with { type: 'json' };

function forbidImports(directory, forbiddenDirectories) {
  const group = ['dev', 'test', ...forbiddenDirectories].map((name) => `**/${name}/**`);
  return {
    files: [`${directory}/**/*.ts`],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: `Imports run one way; ${directory} may not depend on this layer.` }] },
      ],
    },
  };
}

/** Within a layer, an area imports only from the areas before it, and a shared module from none. */
function forbidLaterAreas(files, laterAreas) {
  const regex = `^(\\./|(\\.\\./)+)(${laterAreas.join('|')})/`;
  const message = 'An area imports only from the areas before it in areas.json.';
  return {
    files: [files],
    ignores: ['**/*.test.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const areaRules = [
  ...AREAS.slice(0, -1).map((area, index) =>
    forbidLaterAreas(`src/{routes,services,domain,schemas}/${area}/**/*.ts`, AREAS.slice(index + 1)),
  ),
  forbidLaterAreas('src/{services,domain}/*.ts', AREAS),
];

const ENTRY_LAYERS = ['routes', 'realtime', 'jobs', 'middleware'];

export default defineConfig(
  { ignores: ['dist', 'storage'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev,bench}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[importKind='value'][source.value='date-fns']",
          message: 'Import from date-fns/<function>. The root loads about 300 modules.',
        },
      ],
    },
  },
  areaRules,
  forbidImports('src', []),
  forbidImports('src/services', ENTRY_LAYERS),
  forbidImports('src/adapters', [...ENTRY_LAYERS, 'services']),
  forbidImports('src/db', [...ENTRY_LAYERS, 'services', 'adapters']),
  forbidImports('src/domain', [...ENTRY_LAYERS, 'services', 'adapters', 'db']),
);
