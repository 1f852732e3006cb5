import { writeCatalogueFile } from '../support/catalogue';
import { runEntryPoint } from './support/processes';
import { createStorage, startServer } from './support/servers';
import { describeOnPostgres } from './support/suite';
import { startTcpProxy } from './support/tcpProxy';

describe('the server exits with a line that names', () => {
  test('each missing or wrong setting', async () => {
    const settings = { PORT: 'http', SESSION_SECRET: '' };

    expect(await runEntryPoint('production/main.ts', [], settings)).toEqual({
      exitCode: 1,
      output: 'PORT must be an integer from 0 to 65535\nSESSION_SECRET is required\n',
    });
  });

  describeOnPostgres('on PostgreSQL', () => {
    test('a database that cannot be reached, without its credentials', async () => {
      const proxy = await startTcpProxy((await createStorage('postgres')).DATABASE_URL, 5432);
      proxy.cutConnections();

      expect(await runEntryPoint('production/main.ts', [], { DATABASE_URL: proxy.url })).toEqual({
        exitCode: 1,
        output: expect.stringMatching(/^Cannot open the database at DATABASE_URL: [^@\n]+\n$/),
      });
    });
  });
});

test('`fixtures` refuses to overwrite a released format', async () => {
  expect(await runEntryPoint('test/faults/storedFormats/generate.ts', ['1'], {})).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Format 1 already exists'),
  });
});

describe('beside a running server', () => {
  let server: Awaited<ReturnType<typeof startServer>>;

  beforeEach(async () => {
    server = await startServer();
  });

  const runAdmin = (...args: string[]) =>
    runEntryPoint('production/admin.ts', args, server.settings);

  test('`role` applies to a token that was issued earlier', async () => {
    const reader = await server.createReader();

    expect(await runAdmin('role', reader.email, 'editor')).toMatchObject({ exitCode: 0 });
    expect(await reader.api.getAccount()).toMatchObject({ role: 'editor' });
  });

  test('`catalogue` makes a book searchable', async () => {
    const book = { id: 'rivers', title: 'Quiet Rivers', authors: ['Mara Holt'] };
    const filePath = await writeCatalogueFile(server, [book]);

    expect(await runAdmin('catalogue', filePath)).toMatchObject({ exitCode: 0 });
    expect(await server.guest.searchBooks({ q: 'quiet' })).toMatchObject({ items: [book] });
  });

  test('`jobs` erases an account whose deletion was requested', async () => {
    await (await server.createReader()).api.requestDeletion();

    expect(await runAdmin('jobs')).toMatchObject({ exitCode: 0 });
    expect(await server.context.db.selectFrom('users').select('id').execute()).toEqual([]);
  });
});
