import type { CurationSummary } from '@reading-habit/core/curations/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useApiList } from '../../../services/useApiList';
import { formatTimestamp } from '../../../ui/format';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { CurationCard } from '../CurationCard';
import { CurationSkeleton } from '../CurationSkeleton';
import { messages } from '../messages';
import { openCurationEditor, openNewCuration } from '../navigation';

function renderCuration(curation: CurationSummary): ReactElement {
  const { id, status, publishedAt, updatedAt } = curation;
  return (
    <CurationCard curation={curation} onPress={() => openCurationEditor(id)}>
      <Row wrap>
        <Tag tone={status === 'draft' ? 'neutral' : 'action'} label={messages.status[status]} />
        <Text variant="caption" color="muted">
          {formatTimestamp(publishedAt ?? updatedAt)}
        </Text>
      </Row>
    </CurationCard>
  );
}

/** The Editor tab: every draft and published curation. */
export function EditorScreen(): ReactElement {
  const curations = useApiList('listEditableCurations', {});
  return (
    <Screen
      header="tab"
      title={messages.editor.title}
      scroll={false}
      actions={<IconButton icon={Plus} label={messages.editor.create} onPress={openNewCuration} />}
    >
      <List
        {...curations}
        gap="xl"
        renderItem={renderCuration}
        getKey={({ id }) => id}
        skeleton={<CurationSkeleton />}
        empty={{
          icon: NotebookPen,
          ...messages.editor.empty,
          action: { label: messages.editor.createFirst, onPress: openNewCuration },
        }}
      />
    </Screen>
  );
}
