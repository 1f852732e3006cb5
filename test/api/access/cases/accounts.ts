import { createJpeg } from '../../../support/testPhotos';
import type { TestReader } from '../../../support/testServer';
import type { AccessCases } from '../accessCase';

async function uploadPhoto(owner: TestReader) {
  const photo = await owner.api.uploadPhoto({}, { file: await createJpeg() });
  return photo.id;
}

export const accountCases: AccessCases = {
  requestSignInCode: { createInput: ({ email }) => ({ email }), expectedStatus: 204 },
  signIn: { createInput: ({ email }) => ({ email, code: '123456' }), expectedStatus: 400 },
  signOut: { createInput: () => ({ everywhere: true }), expectedStatus: 204 },
  getAccount: { expectedStatus: 200 },
  requestDeletion: { expectedStatus: 202 },
  requestSuspendedDeletion: {
    createInput: ({ email }) => ({ email, code: '123456' }),
    expectedStatus: 400,
  },
  updateAccount: {
    createInput: async (owner) => ({ avatarPhotoId: await uploadPhoto(owner) }),
    expectedStatus: 404,
  },
  uploadPhoto: { createFile: () => createJpeg(), expectedStatus: 201 },
  getPhoto: {
    createInput: async (owner) => ({ photoId: await uploadPhoto(owner) }),
    expectedStatus: 404,
  },
};
