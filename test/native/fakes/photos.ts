/** A 1x1 PNG, which is the content of every local file. */
const FILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const resizeImage = jest.fn();

/** Replaces expo-image-manipulator. Every image is 3000x4000. */
export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: resizeImage,
      release: jest.fn(),
      renderAsync: async () => ({
        width: 3000,
        height: 4000,
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
};

/** Replaces device/fileBytes. */
export const fileBytesModule = { readFileBytes: async () => Buffer.from(FILE_BASE64, 'base64') };

/** Replaces services/uploadFetch, because Node has no XMLHttpRequest. */
export const uploadFetchModule = { createUploadFetch: () => fetch };
