import type { Curation } from '@reading-habit/core/curations/contract';
import { PREVIEW_BOOK_COUNT } from '@reading-habit/core/curations/rules';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row } from '../../../ui/Row';
import { messages as photoMessages } from '../../photos/messages';
import { PhotoFailureBanner } from '../../photos/PhotoFailureBanner';
import { PickPhotoButton } from '../../photos/PickPhotoButton';
import { CurationCover } from '../CurationCover';
import { messages } from '../messages';
import { useCoverSource } from '../useCoverSource';
import type { CurationForm } from './useCurationForm';

interface CoverFieldProps {
  form: CurationForm;
  savedCuration: Curation | undefined;
}

/** Previews the card that readers will see, and picks its photo. */
export function CoverField({
  form: { control, coverUpload },
  savedCuration,
}: CoverFieldProps): ReactElement {
  const [title, books] = useWatch({ control, name: ['title', 'books'] });
  const { field: isCoverRemoved } = useController({ control, name: 'isCoverRemoved' });
  const savedSource = useCoverSource(isCoverRemoved.value ? undefined : savedCuration);
  const [pickedPhoto] = coverUpload.photos;
  const photoSource = pickedPhoto ? { uri: pickedPhoto.uri } : savedSource;
  const preview = {
    id: savedCuration?.id ?? '',
    title: title.trim() || messages.editor.titleLabel,
    bookCount: books.length,
    previewBooks: books.slice(0, PREVIEW_BOOK_COUNT),
  };

  function removeCover(): void {
    if (pickedPhoto) coverUpload.removePhoto(pickedPhoto.uri);
    isCoverRemoved.onChange(true);
  }

  return (
    <>
      <Field label={messages.editor.coverLabel}>
        <CurationCover curation={preview} photoSource={photoSource} />
      </Field>
      {pickedPhoto?.status === 'uploading' && (
        <ProgressBar percent={pickedPhoto.percent} label={photoMessages.uploading} />
      )}
      <Row wrap>
        <PickPhotoButton
          label={photoSource ? messages.editor.changeCover : messages.editor.addCover}
          loading={coverUpload.isPicking}
          onPick={coverUpload.replacePhotos}
        />
        {photoSource && (
          <Button variant="text" label={messages.editor.removeCover} onPress={removeCover} />
        )}
      </Row>
      <PhotoFailureBanner upload={coverUpload} />
    </>
  );
}
