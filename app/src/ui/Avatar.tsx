import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { resolveServerUrl } from '../device/serverUrl';
import { COVER_TEXT_COLOR, getCoverColor } from './coverColors';
import { radius, strongFont } from './tokens';

export const DEFAULT_AVATAR_SIZE = 36;

interface AvatarProps {
  nickname: string;
  avatarUrl?: string | null;
  size?: number;
}

/** Decorative: the nickname beside it, or the control around it, carries the accessible name. */
export function Avatar({
  nickname,
  avatarUrl,
  size = DEFAULT_AVATAR_SIZE,
}: AvatarProps): ReactElement {
  const [initial] = nickname.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getCoverColor(nickname) },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
        {initial}
      </Text>
      {avatarUrl ? (
        <Image
          source={resolveServerUrl(avatarUrl)}
          recyclingKey={avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
  initial: { ...strongFont.sans, color: COVER_TEXT_COLOR },
});
