import { describeFiles } from '../support/describeFiles';

describeFiles(__dirname, '.suite.tsx');
