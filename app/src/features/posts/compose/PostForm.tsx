import { MAX_POST_LENGTH, MAX_POST_PHOTOS, POST_TYPES } from '@reading-habit/core/posts/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { FormField } from '../../../ui/FormField';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { typography } from '../../../ui/tokens';
import { RoadmapField } from '../../companions/RoadmapField';
import { PhotoPicker } from '../../photos/PhotoPicker';
import { SpoilerSwitch } from '../../spoilers/SpoilerSwitch';
import { messages } from '../messages';
import { BookField } from './BookField';
import type { PostDraft } from './postDraft';
import { usePostForm } from './usePostForm';

const TYPE_OPTIONS = POST_TYPES.map((value) => ({ value, label: messages.types[value] }));

export function PostForm({ initialDraft }: { initialDraft: PostDraft }): ReactElement {
  const isOnline = useIsOnline();
  const { control, upload, isEmpty, isSending, failureMessage, sendPost, discardDraft } =
    usePostForm(initialDraft);
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: bookField } = useController({ control, name: 'book' });
  const { field: roadmapField } = useController({ control, name: 'roadmapId' });

  return (
    <Screen
      title={messages.compose.title}
      actions={
        !isEmpty && (
          <Button variant="text" label={messages.compose.discard} onPress={discardDraft} />
        )
      }
      footer={
        <>
          {failureMessage && <Banner tone="danger" message={failureMessage} />}
          <Button
            label={messages.compose.send}
            loading={isSending}
            disabled={!upload.isComplete}
            onPress={sendPost}
          />
        </>
      }
    >
      {!isOnline && <Banner icon={WifiOff} message={messages.offline} />}
      <SegmentedControl
        role="radio"
        label={messages.compose.typeLabel}
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormField
        control={control}
        name="text"
        multiline
        readOnly={isSending}
        label={messages.compose.textLabel}
        placeholder={messages.compose.placeholders[typeField.value]}
        hint={messages.compose.textHint}
        maxCharacters={MAX_POST_LENGTH}
        style={styles.text}
      />
      <Field label={messages.compose.photosLabel(MAX_POST_PHOTOS)}>
        <PhotoPicker upload={upload} />
      </Field>
      <BookField book={bookField.value} onChange={bookField.onChange} />
      <SpoilerSwitch control={control} name="isSpoiler" />
      <RoadmapField roadmapId={roadmapField.value} onChange={roadmapField.onChange} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { ...typography.prose, minHeight: 132 } });
