import type { BookFields } from '@reading-habit/core/books/fields';
import { toTextKey } from '@reading-habit/core/books/text';
import { getTitleSymbols } from '../books/matching';

/** Holds a title's volumes by series position, where null stands for no position. */
type VolumeIds = Map<number | null, string>;

function getTitleKey({ title, authors: [firstAuthor = ''] }: BookFields): string {
  return [toTextKey(title), getTitleSymbols(title), toTextKey(firstAuthor)].join(' ');
}

/** Finds a private book's id by ISBN, or else by title, first author and series position. */
export class PrivateBookIndex {
  private readonly idsByIsbn = new Map<string | null, string>();
  private readonly volumesByTitle = new Map<string, VolumeIds>();

  add(bookId: string, book: BookFields): void {
    if (book.isbn13) this.idsByIsbn.set(book.isbn13, bookId);
    const titleKey = getTitleKey(book);
    const volumes: VolumeIds = this.volumesByTitle.get(titleKey) ?? new Map();
    this.volumesByTitle.set(titleKey, volumes.set(book.series?.position ?? null, bookId));
  }

  findId(book: BookFields): string | undefined {
    if (this.volumesByTitle.size === 0) return undefined;
    return this.idsByIsbn.get(book.isbn13) ?? this.findIdByTitle(book);
  }

  private findIdByTitle(book: BookFields): string | undefined {
    const volumes = this.volumesByTitle.get(getTitleKey(book));
    const position = book.series?.position ?? null;
    // A first volume is often shelved before it has a sequel, and so without its series.
    const isFirstVolume = position === null || position === 1;
    const firstVolumeId = volumes?.get(null) ?? volumes?.get(1);
    return volumes?.get(position) ?? (isFirstVolume ? firstVolumeId : undefined);
  }
}
