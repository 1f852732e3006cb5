// Jest 29 cannot require() ES modules, so these dependencies are transpiled.
const ESM_ONLY_PACKAGES = ['@exodus/bytes', 'expo-server-sdk', 'uuid'];

// Each test file loads the server afresh. `lazy` skips the packages that the file never calls.
const swcOptions = { jsc: { target: 'es2022' }, module: { type: 'commonjs', lazy: true } };

const baseProject = {
  // The default, the repository's root, makes Jest crawl node_modules for each project.
  roots: ['app', 'core', 'dev', 'production', 'server', 'test'].map((name) => `<rootDir>/${name}`),
  transform: { '\\.[jt]s$': ['@swc/jest', swcOptions] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};

/** Returns a project that runs every test in test/api against `databaseEngine`. */
function createApiProject(databaseEngine) {
  return {
    ...baseProject,
    displayName: databaseEngine,
    testMatch: ['<rootDir>/test/api/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/api/setup.ts'],
    globals: { DATABASE_ENGINE: databaseEngine },
    // A global is slow to look up inside Jest's sandbox, and Kysely uses these for every query node.
    sandboxInjectedGlobals: ['Array', 'Object'],
  };
}

const databaseEngines = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{core,server,production,app}/**/*.test.ts'],
    },
    ...databaseEngines.map(createApiProject),
    { ...baseProject, displayName: 'faults', testMatch: ['<rootDir>/test/faults/**/*.test.ts'] },
  ],
};
