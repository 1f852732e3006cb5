import sharp from 'sharp';

/** Returns a sharp pipeline over an image of one colour. */
export function createImage(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createJpeg(width?: number, height?: number) {
  return createImage(width, height).jpeg().toBuffer();
}
