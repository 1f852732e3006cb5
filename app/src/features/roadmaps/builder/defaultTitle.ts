import type { BookSummary } from '@reading-habit/core/books/contract';
import { MAX_ROADMAP_TITLE_LENGTH } from '@reading-habit/core/roadmaps/rules';
import { truncateText } from '@reading-habit/core/roadmaps/text';
import { getCoverTitle } from '../../../ui/coverText';
import { messages } from '../messages';

export function getDefaultTitle(sourceBook?: BookSummary): string {
  if (!sourceBook) return messages.builder.defaultTitle;
  const title = messages.generation.defaultTitle(getCoverTitle(sourceBook.title));
  return truncateText(title, MAX_ROADMAP_TITLE_LENGTH);
}
