import { UNAUTHORIZED_CLOSE_CODE } from '@reading-habit/core/live/contract';
import { createAuthoredContent } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { openTestSocket } from '../../support/testSocket';

const server = setUpTestServer();

test('DELETE /me needs no body and responds with 202', async () => {
  const { token } = await server.createReader();
  const headers = { Authorization: `Bearer ${token}` };

  const response = await fetch(`${server.url}/me`, { method: 'DELETE', headers });

  expect(response.status).toBe(202);
});

test('an invalid erasePosts leaves the account open', async () => {
  const { api, id } = await server.createReader();

  await expect(api.requestDeletion({ erasePosts: 'yes' })).rejects.toMatchObject({ status: 400 });

  expect(await api.getAccount()).toMatchObject({ id });
});

describe('before the job runs, the request', () => {
  test("revokes another device's token", async () => {
    const reader = await server.createReader();
    const otherDevice = await server.signIn(reader.email);

    await reader.api.requestDeletion();

    await expect(otherDevice.api.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  test('closes open sockets', async () => {
    const { api, token } = await server.createReader();
    const socket = await openTestSocket(server.url, { token });

    await api.requestDeletion();

    expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('frees the email and nickname for a new account, which the job leaves alone', async () => {
    const { api, id, email, nickname } = await server.createReader();
    await api.requestDeletion();

    const newReader = await server.createReader({ email, nickname });
    await server.runJobs();

    expect(newReader.id).not.toBe(id);
    expect(await newReader.api.getAccount()).toMatchObject({ email, nickname });
  });

  test('hides the profile', async () => {
    const { author, host } = await createAuthoredContent(server);

    await author.api.requestDeletion();

    await expect(host.api.getProfile({ userId: author.id })).rejects.toMatchObject({ status: 404 });
    expect((await host.api.searchReaders({ q: author.nickname })).items).toEqual([]);
  });

  test('hides the reviews', async () => {
    const { author, bookId } = await createAuthoredContent(server);

    await author.api.requestDeletion();

    expect((await server.guest.listReviews({ bookId })).items).toEqual([]);
  });

  test('stops serving the photos', async () => {
    const { author, host, photo } = await createAuthoredContent(server);

    await author.api.requestDeletion();

    await expect(host.api.getPhoto({ photoId: photo.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('shows a post as by "deleted reader", without its photos', async () => {
    const { author, host, post } = await createAuthoredContent(server);

    await author.api.requestDeletion();

    expect(await host.api.getPost({ postId: post.id })).toMatchObject({
      author: { id: null, nickname: 'deleted reader' },
      photos: [],
    });
  });
});
