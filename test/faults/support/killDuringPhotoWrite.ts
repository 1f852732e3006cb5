// Writes the photo file named in argv, and kills itself where the file would be renamed into place.
import fs from 'node:fs/promises';
import { createDiskPhotoStore } from '@reading-habit/production/diskPhotoStore';

const fileName = process.argv[2];
const renameFile = fs.rename;

// tsx renames the files of its cache too, and must not trigger the kill.
fs.rename = async (oldPath, newPath) => {
  if (String(newPath).endsWith(fileName)) process.kill(process.pid, 'SIGKILL');
  else await renameFile(oldPath, newPath);
};

void createDiskPhotoStore(process.env.DATA_DIR).writeFile(fileName, Buffer.from('pixels'));
