import { expect, test } from './fixtures';
import { pressButton } from './locators';
import { requestCode } from './signInSteps';

for (const { nickname, isEmboldened } of [
  { nickname: 'ليلى', isEmboldened: true },
  { nickname: 'Marginalia', isEmboldened: false },
]) {
  const outcome = isEmboldened ? 'is drawn in a bold fallback' : 'is not emboldened twice';
  test(`the heading "${nickname}" ${outcome}`, async ({ server, openApp }) => {
    const reader = await server.createReader({ nickname });
    const page = await openApp({ reader, path: `/reader/${reader.id}` });
    const heading = page.getByRole('heading', { name: nickname });
    await heading.evaluate(() => document.fonts.ready);
    const screenshot = await heading.screenshot();

    await heading.evaluate((element) => (element.style.fontWeight = '400'));

    expect(!screenshot.equals(await heading.screenshot())).toBe(isEmboldened);
  });
}

test("a long word leaves a sheet's close button in view", async ({ server, openApp }) => {
  const { id } = await server.createReader({ nickname: 'W'.repeat(20) });
  const page = await openApp({ reader: await server.createReader(), path: `/reader/${id}` });

  await pressButton(page, 'Profile options');
  await pressButton(page, /^Block/);

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});

test('a long word in centred text wraps', async ({ openApp }) => {
  const email = `${'bookworm'.repeat(7)}@example.test`;
  const page = await openApp({ path: '/sign-in' });

  await requestCode(page, email);

  await expect(page.getByText(email)).toBeInViewport({ ratio: 1 });
});
