/** Keeps expo-camera, whose web barcode reader loads from a CDN, out of the web bundle. */
export function BarcodeCamera(): null {
  return null;
}
