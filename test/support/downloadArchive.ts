import { strFromU8, unzipSync } from 'fflate';
import type { TestReader } from './testServer';

export async function downloadArchive(reader: TestReader) {
  const files = unzipSync(new Uint8Array(await reader.api.exportArchive()));
  return {
    files,
    allText: Object.values(files)
      .map((file) => strFromU8(file))
      .join(),
    readRows: (tableName: string) => JSON.parse(strFromU8(files[`data/${tableName}.json`])),
  };
}
