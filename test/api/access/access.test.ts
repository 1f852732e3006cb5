import { callEndpoint, createApiClient } from '@reading-habit/core/client';
import { contract, type EndpointName } from '@reading-habit/core/contract';
import { setUpTestServer } from '../../support/setUpTestServer';
import { PRIVATE_TEXT, type AccessCase } from './accessCase';
import { accessCases } from './cases';

const OWNER_COLUMN_NAMES = ['userId', 'ownerId'];

const server = setUpTestServer();
const ownerColumns = [{ table: 'users', column: 'id' }];

beforeAll(async () => {
  for (const table of await server.context.db.introspection.getTables()) {
    const column = table.columns.find(({ name }) => OWNER_COLUMN_NAMES.includes(name));
    if (column) ownerColumns.push({ table: table.name, column: column.name });
  }
});

async function readOwnerRows(ownerId: string) {
  const { db, backgroundTasks } = server.context;
  await backgroundTasks.waitUntilIdle();
  const rowsByTable = await Promise.all(
    ownerColumns.map(({ table, column }) =>
      db.selectFrom(table).selectAll().where(column, '=', ownerId).execute(),
    ),
  );
  return new Set(rowsByTable.flat().map((row) => JSON.stringify(row)));
}

/** Returns the status and body as they were sent, whether the request succeeded or not. */
async function sendRequest(name: EndpointName, token: string | null, input: object, file?: Buffer) {
  let rawResponse: Response;
  const api = createApiClient({
    baseUrl: server.url,
    getToken: () => token,
    async fetch(url, init) {
      rawResponse = await fetch(url, init);
      return rawResponse.clone();
    },
  });
  await Promise.allSettled([callEndpoint(api, name, input, { file })]);
  return { status: rawResponse.status, body: await rawResponse.text() };
}

async function expectNoAccessToOwner(
  name: EndpointName,
  token: string | null,
  expectedStatus: number,
) {
  const accessCase: AccessCase = accessCases[name];
  const owner = await server.createReader();
  const input = (await accessCase.createInput?.(owner, server)) ?? {};
  const rowsBefore = await readOwnerRows(owner.id);

  const { status, body } = await sendRequest(name, token, input, await accessCase.createFile?.());

  expect(status).toBe(expectedStatus);
  expect(body).not.toContain(PRIVATE_TEXT);
  expect(body).not.toContain(owner.email);
  if (status >= 400 || !accessCase.changesOwnerRows) {
    expect(await readOwnerRows(owner.id)).toEqual(rowsBefore);
  }
}

test('every endpoint has an access case', () => {
  expect(Object.keys(accessCases).sort()).toEqual(Object.keys(contract).sort());
});

describe.each(Object.keys(accessCases) as EndpointName[])('%s', (name) => {
  const { expectedStatus, expectedGuestStatus = expectedStatus } = accessCases[name];

  test("gives a guest no access to the owner's data", async () => {
    const admitsGuests = contract[name].access === 'guest';

    await expectNoAccessToOwner(name, null, admitsGuests ? expectedGuestStatus : 401);
  });

  test("gives another reader no access to the owner's data", async () => {
    const { token } = await server.createReader();

    await expectNoAccessToOwner(name, token, expectedStatus);
  });
});
