import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Library from 'lucide-react-native/icons/library';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SettingsSection } from '../settings/SettingsSection';
import { messages } from './messages';

export function DeletionSummary({ erasePosts }: { erasePosts: boolean }): ReactElement {
  const isEditor = useAccount()?.role === 'editor';
  return (
    <>
      <SettingsSection title={messages.erasedTitle}>
        <ListRow icon={UserRound} title={messages.profile} subtitle={messages.profileDetail} />
        <Divider />
        <ListRow icon={BookOpen} title={messages.reading} subtitle={messages.readingDetail} />
        <Divider />
        <ListRow icon={Heart} title={messages.community} subtitle={messages.communityDetail} />
        <Divider />
        <ListRow icon={Images} title={messages.photos} subtitle={messages.photosDetail} />
      </SettingsSection>
      <SettingsSection title={messages.keptTitle}>
        {isEditor && (
          <>
            <ListRow
              icon={Library}
              title={messages.curations}
              subtitle={messages.curationsDetail}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon={MessageCircle}
          title={messages.posts}
          subtitle={erasePosts ? messages.postsErased : messages.postsKept}
          destructive={erasePosts}
        />
      </SettingsSection>
    </>
  );
}
