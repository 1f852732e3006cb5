import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { spacing } from './tokens';

/** A text button whose label, not its larger touch target, aligns with the content around it. */
export function InlineButton(action: ButtonAction): ReactElement {
  return <Button variant="text" style={styles.button} {...action} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', margin: -spacing.sm } });
