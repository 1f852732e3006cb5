import { observer } from 'mobx-react-lite';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { setPlatformTheme } from '../../device/appearance';
import { useAppServices } from '../../services/hooks';
import { UiProvider } from '../../ui/UiProvider';

/** A UiProvider with the theme chosen in Settings. */
export const ThemedUiProvider = observer(function ThemedUiProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { preference } = useAppServices().themeStore;
  useEffect(() => setPlatformTheme(preference), [preference]);
  return <UiProvider themePreference={preference}>{children}</UiProvider>;
});
