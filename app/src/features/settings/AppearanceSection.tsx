import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppServices } from '../../services/hooks';
import { showSaveError } from '../../services/useApiMutation';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { messages } from './messages';
import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: messages.themes[value],
}));

export const AppearanceSection = observer(function AppearanceSection(): ReactElement {
  const { themeStore } = useAppServices();
  return (
    <SettingsSection title={messages.appearance}>
      <View style={styles.control}>
        <SegmentedControl
          role="radio"
          label={messages.theme}
          options={THEME_OPTIONS}
          value={themeStore.preference}
          onChange={(preference) => void themeStore.savePreference(preference).catch(showSaveError)}
        />
      </View>
    </SettingsSection>
  );
});

const styles = StyleSheet.create({ control: { paddingVertical: spacing.md } });
