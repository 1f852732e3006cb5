export interface CurationRow {
  id: string;
  /** The editor who created it. Null once that account is erased. */
  editorId: string | null;
  idempotencyKey: string | null;
  title: string;
  note: string;
  coverPhotoId: string | null;
  /** Null for a draft. */
  publishedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface CurationTables {
  curations: CurationRow;
  curationBooks: { curationId: string; position: number; bookId: string };
}
