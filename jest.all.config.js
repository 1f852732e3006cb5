// Every Jest test in one run. The API and fault tests are each loaded through one file, allTests.ts,
// so that the server's modules are loaded once for each project.
const { availableParallelism } = require('node:os');
const appConfig = require('./app/jest.config');
const nodeConfig = require('./jest.config');

const ENTRY_FILES_BY_PROJECT = {
  sqlite: ['<rootDir>/test/api/allTests.ts'],
  postgres: ['<rootDir>/test/api/allTests.ts'],
  faults: ['<rootDir>/test/faults/allTests.ts'],
};

const nodeProjects = nodeConfig.projects.map((project) => ({
  ...project,
  testMatch: ENTRY_FILES_BY_PROJECT[project.displayName] ?? project.testMatch,
}));

module.exports = {
  projects: [...nodeProjects, ...appConfig.projects],
  // One more than the cores, because a worker often waits for the disk or the database.
  maxWorkers: availableParallelism() + 1,
  testTimeout: 120_000,
  // Replacing a worker returns the memory of a finished project to the system.
  workerIdleMemoryLimit: '300MB',
};
