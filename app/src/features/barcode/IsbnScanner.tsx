import { parseIsbn } from '@reading-habit/core/books/isbn';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarcodeCamera } from '../../device/BarcodeCamera';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';

/** Calls `onIsbn` once, for the first barcode that is an ISBN. */
export function IsbnScanner({ onIsbn }: { onIsbn: (isbn13: string) => void }): ReactElement {
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [problem, setProblem] = useState<'notIsbn' | 'cameraFailed' | null>(null);
  const hasScannedIsbn = useRef(false);

  function handleScan(code: string): void {
    if (hasScannedIsbn.current) return;
    const isbn13 = parseIsbn(code);
    if (!isbn13) return setProblem('notIsbn');
    hasScannedIsbn.current = true;
    onIsbn(isbn13);
  }

  if (problem === 'cameraFailed') {
    return <ErrorState message={messages.cameraFailed} onRetry={() => setProblem(null)} />;
  }
  return (
    <>
      <View style={styles.preview}>
        <BarcodeCamera
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setProblem('cameraFailed')}
        />
        <View style={styles.viewfinder} />
      </View>
      <Banner
        icon={ScanBarcode}
        tone={problem ? 'danger' : 'neutral'}
        message={problem ? messages.notIsbn : messages.instruction}
      />
      <Button
        variant="quiet"
        icon={Flashlight}
        label={isTorchOn ? messages.torchOff : messages.torchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
}

// Black and white in both themes, because they frame the camera's picture.
const useStyles = createStyles(({ radius }) => ({
  preview: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: 'black',
  },
  viewfinder: {
    width: 260,
    height: 150,
    borderWidth: 2,
    borderColor: 'white',
    borderRadius: radius.md,
  },
}));
