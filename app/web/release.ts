export interface ReleaseFile {
  url: string;
  /** The content hash, or null when `url` already contains one. */
  revision: string | null;
}

/** What the service worker knows about one web build. */
export interface Release {
  /** Changes whenever any file does. */
  id: string;
  files: ReleaseFile[];
  /** Regular expression sources that match the path and query of each GET endpoint. */
  apiPathPatterns: string[];
}
