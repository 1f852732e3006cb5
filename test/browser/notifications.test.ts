import { expect, test } from './fixtures';

test('a comment marks the bell live, and reading it clears the mark on another device', async ({
  openApp,
  server,
}) => {
  const author = await server.createReader();
  const commenter = await server.createReader({ nickname: 'night_owl' });
  const { id: postId } = await author.api.createPost({ type: 'experience', text: 'Finished!' });
  const page = await openApp({ reader: author });
  const otherPage = await openApp({ reader: await server.signIn(author.email) });
  const clearBell = otherPage.getByRole('button', { name: 'Activity', exact: true });
  await expect(clearBell).toBeVisible();

  await commenter.api.createComment({ postId, text: 'Well done' });
  await expect(otherPage.getByRole('button', { name: 'Activity, 1 unread' })).toBeVisible();

  await page.getByRole('button', { name: 'Activity, 1 unread' }).click();
  const row = page.getByRole('button', { name: 'night_owl commented on your post Well done' });
  await expect(clearBell).toBeVisible();
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible();

  await test.step('the open list gains and loses a comment', async () => {
    const { id: commentId } = await commenter.api.createComment({ postId, text: 'Wrong post' });
    await expect(page.getByText('Wrong post')).toBeVisible();
    await commenter.api.deleteComment({ commentId });
    await expect(page.getByText('Wrong post')).toBeHidden();
  });

  await row.click();
  await expect(page).toHaveURL(`/post/${postId}`);
});
