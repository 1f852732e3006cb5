/** Whether a cover's source is an ISBN-13 or an address from the book's catalogue record. */
export type CoverSourceKind = 'isbn' | 'url';

export interface CoverTables {
  /** One row, copied from the settings at start. Updating it is the lock on the request limits. */
  coverService: {
    /** Null when no service is set. */
    origin: string | null;
    templateHash: string | null;
    pausedUntil: number;
  };
  /** The last request for each source. A fetched cover is a file in the `PhotoStore`. */
  coverRequests: { source: string; kind: CoverSourceKind; requestedAt: number; isMiss: number };
}
