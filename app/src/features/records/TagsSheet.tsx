import { toTagKey } from '@reading-habit/core/records/rules';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import type { EntrySheetProps } from '../log/entryProps';
import { FieldSheet } from '../log/FieldSheet';
import { createTagsFieldSchema } from './forms';
import { messages } from './messages';
import { listTags, MAX_TAG_CHIPS } from './tags';

/** Saves the selected chips together with any tags typed in the field. */
export function TagsSheet({ logStore, entry, onClose }: EntrySheetProps): ReactElement {
  const [knownTags] = useState(() => listTags(logStore.entries));
  const ownKeys = entry.tags.map(toTagKey);
  const otherTags = knownTags.filter((tag) => !ownKeys.includes(toTagKey(tag)));
  const chipTags = [...new Set(entry.tags), ...otherTags.slice(0, MAX_TAG_CHIPS)];
  const [selectedTags, setSelectedTags] = useState(entry.tags);

  function toggleTag(tag: string): void {
    const isSelected = selectedTags.includes(tag);
    setSelectedTags(
      isSelected ? selectedTags.filter((other) => other !== tag) : [...selectedTags, tag],
    );
  }

  return (
    <FieldSheet
      title={messages.tags}
      inputProps={{
        label: messages.newTag,
        placeholder: messages.newTagPlaceholder,
        hint: messages.newTagHint,
        autoCapitalize: 'none',
        autoFocus: chipTags.length === 0,
        selectTextOnFocus: false,
      }}
      initialText=""
      schema={createTagsFieldSchema(selectedTags, knownTags)}
      isDirty={chipTags.some((tag) => selectedTags.includes(tag) !== entry.tags.includes(tag))}
      onSave={(tags) => logStore.updateEntry(entry.id, () => ({ tags }))}
      onClose={onClose}
    >
      {chipTags.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {chipTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              selected={selectedTags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </Row>
      )}
    </FieldSheet>
  );
}
