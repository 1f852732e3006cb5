import type { Author } from '@reading-habit/core/accounts/contract';
import type { ReportTarget } from '@reading-habit/core/moderation/contract';
import type { ContentKind } from '@reading-habit/core/moderation/rules';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { useRequireReader } from '../auth/useRequireReader';
import { useBlocking } from '../blocks/useBlocking';
import { messages } from './messages';
import { ReportSheet } from './ReportSheet';
import { SuspendSheet, type SuspendSheetProps } from './SuspendSheet';

interface ContentMenuProps extends ReportTarget {
  /** Names the item. Defaults to `targetType`. */
  kind?: ContentKind;
  author: Author;
  /** Offered to the author alone. It must ask for confirmation. */
  onDelete?: () => void;
}

/** The menu of any reader-written item: delete for its author, report and block for the others. */
export function ContentMenu({
  targetType,
  targetId,
  kind = targetType,
  author,
  onDelete,
}: ContentMenuProps): ReactElement | null {
  const account = useAccount();
  const requireReader = useRequireReader();
  const { blockReader } = useBlocking();
  // Each sheet keeps its subject, because a list can recycle this row while the sheet is open.
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const [readerToSuspend, setReaderToSuspend] = useState<SuspendSheetProps['reader'] | null>(null);

  const { id, nickname } = author;
  const isOwn = id === account?.id;
  const actions: MenuAction[] = [];
  if (isOwn && onDelete) {
    actions.push({
      label: messages.delete(kind),
      icon: Trash,
      destructive: true,
      onPress: onDelete,
    });
  }
  if (!isOwn) {
    actions.push({
      label: messages.report(kind),
      icon: Flag,
      onPress: () => requireReader(() => setReportTarget({ targetType, targetId })),
    });
  }
  if (!isOwn && id !== null) {
    actions.push({
      label: messages.block(nickname),
      icon: Ban,
      destructive: true,
      onPress: () => requireReader(() => blockReader({ id, nickname })),
    });
    if (account?.role === 'moderator') {
      actions.push({
        label: messages.suspend(nickname),
        icon: ShieldBan,
        destructive: true,
        onPress: () => setReaderToSuspend({ id, nickname }),
      });
    }
  }
  if (actions.length === 0) return null;

  return (
    <>
      <ActionMenu label={messages.menuLabel(kind)} actions={actions} />
      {reportTarget && (
        <ReportSheet kind={kind} target={reportTarget} onClose={() => setReportTarget(null)} />
      )}
      {readerToSuspend && (
        <SuspendSheet reader={readerToSuspend} onClose={() => setReaderToSuspend(null)} />
      )}
    </>
  );
}
