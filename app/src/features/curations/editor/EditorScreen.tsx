import type { CurationSummary } from '@reading-habit/core/curations/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useApiList } from '../../../services/useApiList';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { formatTimestamp } from '../../../ui/format';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { AddCatalogueBookButton } from '../../catalogueEditing/AddCatalogueBookButton';
import { CurationCard } from '../CurationCard';
import { CurationSkeleton } from '../CurationSkeleton';
import { messages } from '../messages';
import { openCuration, openCurationEditor, openNewCuration } from '../navigation';

function renderCuration(curation: CurationSummary): ReactElement {
  const { id, status, publishedAt, updatedAt } = curation;
  return (
    <Column role="article">
      <CurationCard curation={curation} onPress={() => openCurationEditor(id)} />
      <Row wrap justify="space-between">
        <Row wrap>
          <Tag tone={status === 'draft' ? 'neutral' : 'action'} label={messages.status[status]} />
          <Text variant="caption" color="muted">
            {formatTimestamp(publishedAt ?? updatedAt)}
          </Text>
        </Row>
        <Button variant="text" label={messages.editor.preview} onPress={() => openCuration(id)} />
      </Row>
    </Column>
  );
}

function CatalogueSection(): ReactElement {
  return (
    <Card>
      <SectionHeader title={messages.editor.catalogue} />
      <Text color="muted">{messages.editor.catalogueHint}</Text>
      <AddCatalogueBookButton query="" />
    </Card>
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
        renderItem={renderCuration}
        getKey={({ id }) => id}
        footer={<CatalogueSection />}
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
