import { messages } from './messages';

/** Formats 1818 as "1818" and -700 as "700 BCE". Returns null for an unknown year. */
export function formatYear(year: number | null | undefined): string | null {
  if (!year) return null;
  return year < 0 ? messages.yearBce(-year) : String(year);
}

/** Joins the non-empty `details` as "Mary Shelley · 1818". */
export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
