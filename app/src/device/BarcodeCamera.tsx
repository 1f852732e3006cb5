import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called for every frame that shows an EAN-13 code. */
  onScan: (code: string) => void;
  onError: () => void;
}

/** The back camera's preview, filling its parent. It needs the camera permission. */
export function BarcodeCamera({ isTorchOn, onScan, onError }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      testID="barcode-camera"
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
