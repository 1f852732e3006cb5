// Jest 29 cannot require() ES modules, so these dependencies are transpiled.
const ESM_ONLY_PACKAGES = ['@exodus/bytes', 'expo-server-sdk', 'uuid'];

const baseProject = {
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};

/** Returns a project that runs every test in test/api against `databaseEngine`. */
function createApiProject(databaseEngine) {
  return {
    ...baseProject,
    displayName: databaseEngine,
    testMatch: ['<rootDir>/test/api/**/*.test.ts'],
    globals: { DATABASE_ENGINE: databaseEngine },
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
  ],
};
