// The browser reads the URL after the click has returned, and reports no completion.
const URL_LIFETIME_MS = 60_000;

/** Hands the file to the browser as a download. */
export async function saveFile(
  fileName: string,
  mediaType: string,
  content: ArrayBuffer,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
