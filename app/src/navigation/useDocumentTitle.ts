/** Only the browser has a document title; see useDocumentTitle.web.ts. */
export function useDocumentTitle(_title: string): void {}
