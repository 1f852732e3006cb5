import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test.each(['the hobbit', 'tolkien hobit', 'hobb'])('%s finds a bundled book', async (q) => {
  const { items } = await server.guest.searchBooks({ q });
  expect(items[0].title).toBe('The Hobbit');
});
