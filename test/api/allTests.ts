import { describeFiles } from '../support/describeFiles';

describeFiles(__dirname, '.test.ts', () => {
  jest.restoreAllMocks();
});
