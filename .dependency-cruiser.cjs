const TEST_FILE = '\\.test\\.tsx?$';

/** Returns a rule that forbids non-test files matching `from` to import files matching `to`. */
function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TEST_FILE }, to: { path: to } };
}

module.exports = {
  forbidden: [
    forbidImports(
      'core-imports-no-workspace',
      '^core/',
      '^(app|server|production|dev|test|bench)/',
    ),
    forbidImports('server-imports-only-core', '^server/', '^(app|production|dev|test|bench)/'),
    forbidImports('app-imports-only-core', '^app/', '^(server|production|dev|test|bench)/'),
    forbidImports('production-imports-no-stand-in', '^production/', '^(app|dev|test|bench)/'),
    // Node tests drive the stores against a real server.
    forbidImports(
      'stores-import-no-react-native',
      '^app/src/.*Store\\.ts$',
      'node_modules/(react|@react-native|expo)',
    ),
    {
      name: 'core-imports-no-node-module',
      severity: 'error',
      from: { path: '^core/', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    { name: 'no-import-cycles', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app/dist|dev/app/dist|\\.?data)/|\\.expo/|test-results/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
