export interface CatalogueTables {
  /** One row. Updating it is the lock that serialises catalogue writes. */
  catalogueState: {
    /** Increases by one for each book that is added or changed. */
    revision: number;
  };
  /** Files that were loaded to their end. */
  catalogueFiles: { path: string; checksum: string };
  /** Records that were merged into a book with another id. */
  mergedRecords: { recordId: string; bookId: string };
  /** Records of a load in progress that match a book, as JSON. See `loadRecords`. */
  deferredRecords: { sourceKey: string; recordId: string; record: string };
}
