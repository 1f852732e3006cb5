import { deviceFiles } from './fileSystem';

/** A 1x1 PNG, which is the content of every saved image. */
const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const resizeImage = jest.fn();

export const SaveFormat = { JPEG: 'jpeg' };

/** Every source image is 3000x4000. */
export const ImageManipulator = {
  manipulate: (sourceUri: string) => ({
    resize: resizeImage,
    release: jest.fn(),
    renderAsync: async () => ({
      width: 3000,
      height: 4000,
      release: jest.fn(),
      async saveAsync({ format }: { format: string }) {
        const uri = `${sourceUri}.${format}`;
        deviceFiles.set(uri, Buffer.from(IMAGE_BASE64, 'base64'));
        return { uri };
      },
    }),
  }),
};
