import type { ItemVersion } from '@reading-habit/core/moderation/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { formatRelativeTime } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { StarRating } from '../../ui/StarRating';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';
import { ReportedPhoto } from './ReportedPhoto';

/** One version of a reported item in full, over the reports that were made on it. */
export function VersionSection({ version }: { version: ItemVersion }): ReactElement {
  const styles = useStyles();
  const { snapshot, isCurrent, reports } = version;
  const isUnchanged = isCurrent && reports.length > 0;
  return (
    <Column gap="md">
      <Column gap="sm" style={styles.snapshot}>
        {!isUnchanged && (
          <Text variant="captionStrong" color="accent">
            {isCurrent ? messages.currentVersion : messages.changedVersion}
          </Text>
        )}
        {snapshot.rating !== null && <StarRating value={snapshot.rating} />}
        <Text variant="prose">{snapshot.text}</Text>
        {snapshot.photos.map((photo) => (
          <ReportedPhoto key={photo.id} photo={photo} />
        ))}
      </Column>
      {reports.map(({ id, reason, reporter, createdAt }) => (
        <Row key={id} gap="md">
          <Icon icon={Flag} size={16} color="accent" />
          <Column grow>
            <Text>{reason}</Text>
            <Text variant="caption" color="muted">
              {messages.attribution(reporter.nickname, formatRelativeTime(createdAt))}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  snapshot: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.background },
}));
