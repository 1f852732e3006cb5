import { RELATIONS, type Relation } from '@reading-habit/core/follows/contract';
import type { Profile } from '@reading-habit/core/readers/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../services/hooks';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { FollowButton } from '../follows/FollowButton';
import { useIsFollowing } from '../follows/useFollow';
import { LevelTag } from '../rewards/LevelTag';
import { messages } from './messages';
import { openRelatedReaders } from './navigation';

const COUNT_MIN_WIDTH = 68;

function getCountLabel({ counts }: Profile, relation: Relation): string {
  const labels = counts[relation] === 1 ? messages.singularRelations : messages.relations;
  return labels[relation];
}

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const isOwn = useAccount()?.id === profile.id;
  const isFollowing = useIsFollowing(profile.id);
  const growStyle = useGrowStyle(COUNT_MIN_WIDTH);
  return (
    <Column gap="lg">
      <Column align="center" gap="sm">
        <Avatar nickname={profile.nickname} avatarUrl={profile.avatarUrl} size={88} />
        <Text variant="display" align="center" headingLevel={1} style={styles.centredText}>
          {profile.nickname}
        </Text>
        <Row wrap justify="center">
          <LevelTag level={profile.level} />
          {profile.followsViewer && (
            <Tag tone="neutral" label={isFollowing ? messages.friend : messages.followsYou} />
          )}
        </Row>
        {profile.bio ? (
          <Text variant="prose" align="center" style={styles.centredText}>
            {profile.bio}
          </Text>
        ) : null}
      </Column>
      <Row wrap>
        {RELATIONS.map((relation) => (
          <Touchable
            key={relation}
            onPress={() => openRelatedReaders(profile.id, relation)}
            style={[styles.count, growStyle]}
          >
            <Stat value={profile.counts[relation]} label={getCountLabel(profile, relation)} />
          </Touchable>
        ))}
      </Row>
      {isOwn ? (
        <Button
          variant="quiet"
          icon={Pencil}
          label={messages.editProfile}
          onPress={() => router.push('/settings/profile')}
        />
      ) : (
        <FollowButton author={profile} prominent />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Makes a long word wrap rather than overflow.
  centredText: { alignSelf: 'stretch' },
  count: { flexDirection: 'row', borderRadius: radius.sm },
});
