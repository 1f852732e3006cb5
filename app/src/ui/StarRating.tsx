import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../device/haptics';
import { Icon } from './Icon';
import { messages } from './messages';
import { layout, radius } from './tokens';
import { Touchable } from './Touchable';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** From 0 to 5. A fraction fills part of a star. */
  value: number;
  size?: number;
}

export function StarRating({ value, size = 14 }: StarRatingProps): ReactElement {
  return (
    <View accessible role="img" aria-label={messages.rating(value)} style={styles.row}>
      {STAR_NUMBERS.map((star) => (
        <PartialStar key={star} size={size} fraction={value - star + 1} />
      ))}
    </View>
  );
}

interface StarRatingInputProps {
  /** The group's accessible name. */
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
  allowHalf?: boolean;
}

/** Pressing the selected star again halves it if `allowHalf` is set, and then clears the rating. */
export function StarRatingInput({
  label,
  value,
  onChange,
  allowHalf,
}: StarRatingInputProps): ReactElement {
  const rating = value ?? 0;

  function selectStar(star: number): void {
    playSelectionHaptic();
    if (Math.ceil(rating) !== star) onChange(star);
    else if (allowHalf && rating === star) onChange(star - 0.5);
    else onChange(null);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_NUMBERS.map((star) => {
        const isSelected = Math.ceil(rating) === star;
        return (
          <Touchable
            key={star}
            role="radio"
            aria-label={messages.stars(isSelected ? rating : star)}
            aria-checked={isSelected}
            onPress={() => selectStar(star)}
            style={styles.target}
          >
            <PartialStar size={30} fraction={rating - star + 1} />
          </Touchable>
        );
      })}
    </View>
  );
}

function PartialStar({ size, fraction }: { size: number; fraction: number }): ReactElement {
  if (fraction >= 1) return <Icon icon={Star} size={size} color="accent" filled />;
  if (fraction <= 0) return <Icon icon={Star} size={size} color="outline" />;
  return (
    <View>
      <Icon icon={Star} size={size} color="accent" />
      <View style={[styles.clip, { width: size * fraction }]}>
        <Icon icon={Star} size={size} color="accent" filled />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  target: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  clip: { position: 'absolute', overflow: 'hidden' },
});
