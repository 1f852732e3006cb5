/** The contents of the device's files, by URI. */
export const deviceFiles = new Map<string, Uint8Array>();

export const Paths = { cache: 'file:///cache' };

/** The part of expo-file-system's File that the app uses. */
export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  create() {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    deviceFiles.set(this.uri, bytes);
  }

  async arrayBuffer() {
    const bytes = deviceFiles.get(this.uri);
    if (!bytes) throw new Error(`No file exists at ${this.uri}`);
    return Uint8Array.from(bytes).buffer;
  }
}
