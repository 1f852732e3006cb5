import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { useAccount, useAppServices, useReader } from '../../services/hooks';
import { useConfirm } from '../../ui/confirm';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { AccountStore } from './AccountStore';
import { messages } from './messages';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './useProfileForm';

export function ProfileSetUpScreen(): ReactElement | null {
  const reader = useReader();
  const needsProfile = useAccount()?.nickname === null;
  useGoBackWhen(!needsProfile);
  return reader && <ProfileSetUp accountStore={reader.accountStore} />;
}

function ProfileSetUp({ accountStore }: { accountStore: AccountStore }): ReactElement {
  const { sessionStore } = useAppServices();
  const confirm = useConfirm();
  const form = useProfileForm(accountStore);

  async function cancelSetUp(): Promise<void> {
    const isConfirmed = await confirm({
      title: messages.cancelSetUpTitle,
      message: messages.cancelSetUpMessage,
      confirmLabel: messages.cancelSetUp,
    });
    if (isConfirmed) await sessionStore.signOut();
  }

  return (
    <ProfileFormScreen
      title={messages.setUpTitle}
      hideTitle
      onBack={cancelSetUp}
      account={accountStore.account}
      form={form}
      submitLabel={messages.finishSetUp}
    >
      <Text variant="display" headingLevel={1} align="center">
        {messages.setUpTitle}
      </Text>
      <Text color="muted" align="center" style={styles.intro}>
        {messages.setUpIntro}
      </Text>
    </ProfileFormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.md, paddingHorizontal: spacing.xxl },
});
