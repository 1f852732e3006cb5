import { FEED_NAMES, type FeedName } from '@reading-habit/core/posts/contract';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SignInPrompt } from '../auth/SignInPrompt';
import { useRequireReader } from '../auth/useRequireReader';
import { FindReadersButton } from '../readers/FindReadersButton';
import { Feed } from './Feed';
import { GUEST_PROMPT } from './guestPrompt';
import { messages } from './messages';
import { openCompose } from './navigation';

const FEED_OPTIONS = FEED_NAMES.map((value) => ({ value, label: messages.feeds[value] }));

export function CommunityScreen(): ReactElement {
  const isGuest = useReader() === null;
  const requireReader = useRequireReader();
  const [feed, setFeed] = useState<FeedName>('all');
  return (
    <Screen
      header="tab"
      title={messages.community}
      scroll={isGuest}
      actions={
        <>
          <FindReadersButton />
          <IconButton
            icon={SquarePen}
            label={messages.compose.title}
            onPress={() => requireReader(() => openCompose())}
          />
        </>
      }
    >
      {isGuest ? (
        <SignInPrompt {...GUEST_PROMPT} />
      ) : (
        <>
          <SegmentedControl
            label={messages.feedLabel}
            options={FEED_OPTIONS}
            value={feed}
            onChange={setFeed}
          />
          <Feed key={feed} feed={feed} />
        </>
      )}
    </Screen>
  );
}
