import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import { BadgeMedal, type BadgeMedalProps } from './BadgeMedal';
import { messages } from './messages';

/** A badge's medal over its name. */
export function Badge(props: BadgeMedalProps): ReactElement {
  const { name } = messages.badges[props.code];
  const label = props.isLocked ? messages.lockedBadge(name) : messages.earnedBadge(name);
  return (
    <Column accessible role="img" aria-label={label} align="center" gap="xs">
      <BadgeMedal {...props} />
      <Text variant="captionStrong" color={props.isLocked ? 'muted' : 'text'} align="center">
        {name}
      </Text>
    </Column>
  );
}
