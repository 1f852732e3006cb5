import type { Author } from '@reading-habit/core/accounts/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import { layout, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { openProfile } from './navigation';

const MIN_WIDTH = 150;

interface AuthorLinkProps {
  author: Author;
  /** The line under the nickname. It must hold no control. */
  children?: ReactNode;
}

/** An avatar and nickname that open the profile, if there is one. It fills the rest of a `<Row wrap>`. */
export function AuthorLink({ author, children }: AuthorLinkProps): ReactElement {
  const { id, nickname, avatarUrl } = author;
  const style = [styles.link, useGrowStyle(MIN_WIDTH)];
  const content = (
    <>
      <Avatar nickname={nickname} avatarUrl={avatarUrl} />
      <Column grow>
        <Text variant="label">{nickname}</Text>
        {children}
      </Column>
    </>
  );
  if (id === null) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => openProfile(id)} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
    borderRadius: radius.sm,
  },
});
