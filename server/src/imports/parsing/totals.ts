import { parseIsbnCell } from './numbers';

const WORD_PATTERN = /\p{L}+/gu;
const LABEL_PATTERN =
  /^((sub)?totals?|totale?|sum|summe|suma|somme|gesamt|average|avg|mean|count)$/i;
/** Words that accompany a label or a figure: "Grand total", "Total pages read", "12 books". */
const QUALIFIER_PATTERN = /^(grand|sub|books?|pages?|read|ratings?|stars?)$/i;

/**
 * Recognizes a row that a spreadsheet's owner added to sum up the books. It has a label such as
 * "Total", and besides that only figures: no author, other text or ISBN.
 */
export function isTotalsRow(record: string[]): boolean {
  let hasLabel = false;
  for (const cell of record) {
    // A formula that was saved as text, such as "=SUM(C2:C40)".
    if (/^=\w+\(/.test(cell)) continue;
    for (const [word] of cell.matchAll(WORD_PATTERN)) {
      if (LABEL_PATTERN.test(word)) hasLabel = true;
      else if (!QUALIFIER_PATTERN.test(word)) return false;
    }
  }
  return hasLabel && !record.some(parseIsbnCell);
}
