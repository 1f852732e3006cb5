import { describeFiles } from '../support/describeFiles';
// Imported outside every describe block, so that its `afterEach` applies to all of them.
import './support/suite';

describeFiles(__dirname, '.test.ts', () => {
  jest.restoreAllMocks();
});
