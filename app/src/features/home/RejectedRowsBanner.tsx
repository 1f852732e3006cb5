import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { openLog } from '../log/navigation';
import { messages } from './messages';

export const RejectedRowsBanner = observer(function RejectedRowsBanner(): ReactElement | null {
  if (!useReader()?.logStore.rejectedCount) return null;
  return (
    <Banner
      tone="danger"
      message={messages.rejectedRows}
      action={{ label: messages.reviewRejectedRows, onPress: openLog }}
    />
  );
});
