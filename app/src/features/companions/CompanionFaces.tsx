import type { Companion } from '@reading-habit/core/companions/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { isolateDirection } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { messages } from './messages';

const MAX_AVATARS = 3;
const MAX_NICKNAMES = 2;

interface CompanionFacesProps {
  companions: Companion[];
  /** Null selects those who finished every step. */
  stepIndex: number | null;
}

/** Shows the companions who are at `stepIndex`, if any. */
export function CompanionFaces(props: CompanionFacesProps): ReactElement | null {
  const companions = props.companions.filter(({ stepIndex }) => stepIndex === props.stepIndex);
  if (companions.length === 0) return null;

  const nicknames = companions
    .slice(0, MAX_NICKNAMES)
    .map(({ nickname }) => isolateDirection(nickname));
  const names = messages.companions.names(nicknames, companions.length - nicknames.length);
  return (
    <Row wrap style={styles.row}>
      <Row gap="xs">
        {companions.slice(0, MAX_AVATARS).map(({ id, nickname, avatarUrl }) => (
          <Avatar key={id} nickname={nickname} avatarUrl={avatarUrl} size={24} />
        ))}
      </Row>
      <Text variant="captionStrong" color="action" style={styles.names}>
        {props.stepIndex === null
          ? messages.companions.atEnd(names)
          : messages.companions.atStep(names, companions.length)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: spacing.xs }, names: { flexShrink: 1 } });
