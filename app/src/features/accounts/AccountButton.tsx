import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../services/hooks';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layout, radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { messages as authMessages } from '../auth/messages';
import { openSignIn } from '../auth/openSignIn';
import { messages } from './messages';

const openSettings = (): void => router.navigate('/settings');

/** The reader's avatar, which opens Settings. A guest gets a button for them, and one to sign in. */
export function AccountButton(): ReactElement {
  const account = useAccount();
  if (!account) {
    return (
      <>
        <IconButton icon={Settings} label={messages.openSettings} onPress={openSettings} />
        <Button variant="text" label={authMessages.signIn} onPress={openSignIn} />
      </>
    );
  }
  return (
    <Touchable aria-label={messages.openSettings} onPress={openSettings} style={styles.button}>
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
