export interface ReaderTables {
  /** The nickname search index: one row for each of `listNicknameTerms(nickname)`. */
  nicknameTerms: {
    term: string;
    userId: string;
  };
}
