import { startCoverService } from '../support/coverService';
import { createJpeg } from '../support/testPhotos';
import { test as baseTest, expect } from './fixtures';

const COVERED_BOOK = { title: 'Zennor Harbour', authors: ['Ada Penhale'], isbn13: '9780000000019' };
const UNCOVERED_BOOK = { title: 'Zennor Moor', authors: ['Ada Penhale'], isbn13: '9780000000026' };

const test = baseTest.extend({
  async serverOptions({ serverOptions }, provide) {
    const jpeg = await createJpeg(200, 300);
    const service = await startCoverService(({ url }, response) =>
      url?.includes(COVERED_BOOK.isbn13) ? response.end(jpeg) : response.writeHead(404).end(),
    );
    await provide({ ...serverOptions, settings: { COVER_URL_TEMPLATE: service.urlTemplate } });
    await service.close();
  },
});

test('a cover comes through our server, and a miss leaves the drawn cover', async ({
  server,
  openApp,
}) => {
  const { api } = await server.createReader({ role: 'editor' });
  const { coverUrl } = await api.addCatalogueBook(COVERED_BOOK);
  await api.addCatalogueBook(UNCOVERED_BOOK);

  const page = await openApp({ path: '/search?q=zennor' });

  const picture = page.getByRole('button', { name: COVERED_BOOK.title }).locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 200);
  await expect(picture).toHaveJSProperty('src', `${server.url}${coverUrl}`);
  const uncoveredRow = page.getByRole('button', { name: UNCOVERED_BOOK.title });
  await expect(uncoveredRow.getByText('Penhale', { exact: true })).toBeVisible();
  await expect(uncoveredRow.locator('img')).toHaveCount(0);
});
