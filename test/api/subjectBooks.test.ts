import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test("a subject's best-known book comes first, whatever the case of the name", async () => {
  const { items } = await server.guest.listSubjectBooks({ name: 'Dystopia' });

  expect(items[0]).toMatchObject({ title: '1984' });
});

test('the second page continues the first', async () => {
  const name = 'fantasy';
  const expected = await server.guest.listSubjectBooks({ name, limit: 4 });

  const first = await server.guest.listSubjectBooks({ name, limit: 2 });
  const cursor = first.nextCursor ?? undefined;
  const second = await server.guest.listSubjectBooks({ name, limit: 2, cursor });

  expect(second.items).toHaveLength(2);
  expect([...first.items, ...second.items]).toEqual(expected.items);
});
