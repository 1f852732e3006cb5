import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { Tag } from '../../ui/Tag';
import { messages } from './messages';

/** A level without its points, as other readers see it. */
export function LevelTag({ level }: { level: number }): ReactElement {
  return <Tag icon={Award} label={messages.level(level)} />;
}
