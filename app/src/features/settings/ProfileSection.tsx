import type { Account } from '@reading-habit/core/accounts/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

export function ProfileSection({ account }: { account: Account }): ReactElement {
  const nickname = account.nickname ?? account.email;
  return (
    <Card>
      <Row gap="lg">
        <Avatar nickname={nickname} avatarUrl={account.avatarUrl} size={64} />
        <Column grow>
          <Text variant="title" headingLevel={2}>
            {nickname}
          </Text>
          {account.bio ? (
            <Text color="muted" numberOfLines={3}>
              {account.bio}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Button
        variant="quiet"
        icon={Pencil}
        label={messages.editProfile}
        onPress={() => router.navigate('/settings/profile')}
      />
    </Card>
  );
}
