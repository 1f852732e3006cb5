import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/tokens';
import { BadgeMedal, type BadgeMedalProps } from './BadgeMedal';
import { messages } from './messages';

interface BadgeProps extends BadgeMedalProps {
  nameVariant?: TextVariant;
}

/** A badge's medal over its name. */
export function Badge({ nameVariant = 'caption', ...medalProps }: BadgeProps): ReactElement {
  const { code, isLocked } = medalProps;
  const { name } = messages.badges[code];
  const label = isLocked ? messages.lockedBadge(name) : messages.earnedBadge(name);
  return (
    <Column accessible role="img" aria-label={label} align="center" gap="xs">
      <BadgeMedal {...medalProps} />
      <Text variant={nameVariant} color={isLocked ? 'muted' : 'text'} align="center">
        {name}
      </Text>
    </Column>
  );
}
