import { createCsv, importFile } from '../../../support/imports';
import type { TestReader, TestServer } from '../../../support/testServer';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

const createFile = () =>
  createCsv([{ Title: PRIVATE_TEXT, Author: 'A. Writer', Notes: PRIVATE_TEXT }]);

async function createImport(owner: TestReader, server: TestServer) {
  const { id } = await importFile(server, owner, createFile(), { fileName: PRIVATE_TEXT });
  return { importId: id };
}

async function createLibrary(owner: TestReader, server: TestServer) {
  await createImport(owner, server);
  return {};
}

export const importCases: AccessCases = {
  startImport: { createInput: createLibrary, createFile, expectedStatus: 202 },
  listImports: { createInput: createLibrary, expectedStatus: 200 },
  getImport: { createInput: createImport, expectedStatus: 404 },
  undoImport: { createInput: createImport, expectedStatus: 404 },
  exportLibrary: { createInput: createLibrary, expectedStatus: 200 },
  exportArchive: { createInput: createLibrary, expectedStatus: 200 },
};
