import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import type { LogStore } from './LogStore';
import { SyncStatus } from './SyncStatus';

/** The sync status, only while the log cannot reach the server. */
export const SyncProblem = observer(function SyncProblem({
  logStore,
}: {
  logStore: LogStore;
}): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline && !logStore.isSyncFailing ? null : <SyncStatus logStore={logStore} />;
});
