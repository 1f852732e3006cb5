import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../services/hooks';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { layout, radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { messages as authMessages } from '../auth/messages';
import { openSignIn } from '../auth/openSignIn';
import { messages } from './messages';

/** The reader's avatar, which opens Settings, or a sign-in button for a guest. */
export function AccountButton(): ReactElement {
  const account = useAccount();
  if (!account) return <Button variant="text" label={authMessages.signIn} onPress={openSignIn} />;
  return (
    <Touchable
      aria-label={messages.openSettings}
      onPress={() => router.navigate('/settings')}
      style={styles.button}
    >
      <Avatar nickname={account.nickname ?? account.email} avatarUrl={account.avatarUrl} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
