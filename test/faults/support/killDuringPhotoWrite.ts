// Writes the photo file named in argv, and kills itself where the file would be renamed into place.
import fs from 'node:fs/promises';
import { createDiskPhotoStore } from '@reading-habit/production/diskPhotoStore';

fs.rename = async () => void process.kill(process.pid, 'SIGKILL');

void createDiskPhotoStore(process.env.DATA_DIR).writeFile(process.argv[2], Buffer.from('pixels'));
