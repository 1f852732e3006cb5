import type { ReactElement } from 'react';
import { useApiQuery } from '../../services/useApiQuery';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { FollowButton } from '../follows/FollowButton';
import { AuthorLink } from '../readers/AuthorLink';
import { messages } from './messages';

/** Readers to follow, each with the reason. With nobody to suggest, it takes no space. */
export function ReaderSuggestions(): ReactElement | null {
  const { data, isLoading, isError, refetch } = useApiQuery('suggestReaders', {});
  if (isLoading) return <SkeletonRows count={2} />;
  if (isError && !data) {
    const action = { label: messages.retry, onPress: () => void refetch() };
    return <Banner message={messages.failed} action={action} />;
  }
  if (!data?.suggestions.length) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={messages.title} />
      <Card>
        {data.suggestions.map(({ reader, reason }) => (
          <Row wrap key={reader.id}>
            <AuthorLink author={reader}>
              <Text variant="caption" color="muted" numberOfLines={2}>
                {messages.reasons[reason.type](reason.title)}
              </Text>
            </AuthorLink>
            <FollowButton author={reader} />
          </Row>
        ))}
      </Card>
    </Column>
  );
}
