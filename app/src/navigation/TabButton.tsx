import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabDefinition } from './tabs';

export const LABEL_MAX_FONT_SCALE = 1.3;

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  showLabel?: boolean;
  style: StyleProp<ViewStyle>;
  labelStyle?: TextStyle;
  onPress: () => void;
}

export function TabButton({
  tab: { title, icon, notice },
  isSelected,
  showLabel = true,
  style,
  labelStyle,
  onPress,
}: TabButtonProps): ReactElement {
  const color = isSelected ? 'action' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={notice ? `${title}, ${notice}` : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={style}
    >
      <View>
        <Icon icon={icon} size={22} color={color} />
        {notice !== undefined && <Dot inset={-2} />}
      </View>
      {showLabel && (
        <Text
          variant={isSelected ? 'label' : 'body'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          style={labelStyle}
        >
          {title}
        </Text>
      )}
    </Touchable>
  );
}
