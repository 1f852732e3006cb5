import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IS_CAMERA_SUPPORTED } from '../../device/camera';
import type { PhotoSource } from '../../device/photos';
import { ActionSheet } from '../../ui/ActionMenu';
import { Button, type ButtonProps } from '../../ui/Button';
import { messages } from './messages';

interface PickPhotoButtonProps extends Pick<ButtonProps, 'label' | 'loading' | 'disabled'> {
  onPick: (source: PhotoSource) => unknown;
}

/** Asks for the gallery or the camera, or opens the gallery where it is the only source. */
export function PickPhotoButton({
  label,
  onPick,
  ...buttonProps
}: PickPhotoButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseSource(): void {
    Keyboard.dismiss();
    if (IS_CAMERA_SUPPORTED) setIsSheetOpen(true);
    else onPick('gallery');
  }

  return (
    <>
      <Button variant="quiet" icon={Camera} label={label} {...buttonProps} onPress={chooseSource} />
      <ActionSheet
        visible={isSheetOpen}
        title={label}
        actions={[
          { label: messages.chooseFromGallery, icon: Images, onPress: () => onPick('gallery') },
          { label: messages.takePhoto, icon: Camera, onPress: () => onPick('camera') },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
