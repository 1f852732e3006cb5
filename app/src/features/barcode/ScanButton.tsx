import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { IS_CAMERA_SUPPORTED } from '../../device/camera';
import { IconButton } from '../../ui/IconButton';
import { messages } from './messages';

export function ScanButton(): ReactElement | null {
  if (!IS_CAMERA_SUPPORTED) return null;
  return (
    <IconButton icon={ScanBarcode} label={messages.title} onPress={() => router.push('/scan')} />
  );
}
