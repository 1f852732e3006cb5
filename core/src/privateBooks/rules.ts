/** Includes deleted books, whose rows are kept. It allows for the largest import. */
export const MAX_PRIVATE_BOOKS_PER_READER = 100_000;

const UUID_LENGTH = 36;
const PRIVATE_BOOK_ID_PATTERN = /^private_([\da-f-]{36})_[\da-f-]{36}$/;

/** The id names its owner, so the server refuses any other id without looking it up. */
export function createPrivateBookId(ownerId: string, uuid: string): string {
  return `private_${ownerId}_${uuid}`;
}

/** Returns the id that `ownerId`'s copy of a shared private book has, whether or not it exists. */
export function getPrivateCopyId(bookId: string, ownerId: string): string {
  return createPrivateBookId(ownerId, bookId.slice(-UUID_LENGTH));
}

/** Returns null unless `bookId` comes from `createPrivateBookId`. */
export function getPrivateBookOwnerId(bookId: string): string | null {
  return PRIVATE_BOOK_ID_PATTERN.exec(bookId)?.[1] ?? null;
}

export function isPrivateBookId(bookId: string): boolean {
  return PRIVATE_BOOK_ID_PATTERN.test(bookId);
}
