import type { CurationSummary } from '@reading-habit/core/curations/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { CurationCover } from './CurationCover';
import { useCoverSource } from './useCoverSource';

interface CurationCardProps extends Pick<TouchableProps, 'onPress' | 'tabIndex'> {
  curation: CurationSummary;
  /** Shown under the cover, inside the button. */
  children?: ReactNode;
}

export function CurationCard({ curation, children, ...props }: CurationCardProps): ReactElement {
  const photoSource = useCoverSource(curation);
  return (
    <Touchable style={styles.card} {...props}>
      <CurationCover curation={curation} photoSource={photoSource} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, borderRadius: radius.lg } });
