import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnProfile } from '../../hooks/useAccount';
import { parseScannedCode } from '../../lib/profileLinks';
import { palette, radius, spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ErrorNotice } from '../ErrorNotice';

/** `onScan` is called once, with the handle in the first Tiebeam code. */
type Props = { onScan(handle: string): void };

export function CodeScanner({ onScan }: Props): ReactElement {
  const { publicUrl } = useOwnProfile();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports a code again every 500 ms while it stays in view.
  const hasScannedRef = useRef(false);

  function handleCode({ data, raw }: BarcodeScanningResult): void {
    if (hasScannedRef.current) return;
    // On Android, `data` is a display text that omits a vCard's URL. Only Android sets `raw`.
    const handle = parseScannedCode(raw ?? data, publicUrl);
    if (!handle) {
      setErrorMessage('That is not a Tiebeam code, so it was not opened.');
      return;
    }
    hasScannedRef.current = true;
    onScan(handle);
  }

  return (
    <View style={styles.scanner}>
      <CameraView
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        enableTorch={isTorchOn}
        onBarcodeScanned={handleCode}
        onMountError={() => setErrorMessage('The camera could not start. Close other camera apps and try again.')}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.viewfinder}>
        <View style={styles.frame} />
        <ErrorNotice message={errorMessage} style={styles.notice} />
      </View>
      <View style={styles.controls}>
        <AppText color="onHeader" isCentered>
          Point the camera at a Tiebeam QR code.
        </AppText>
        <ActionButton
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant="header"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torchButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: palette.black },
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { width: 240, height: 240, borderWidth: 3, borderColor: palette.amber, borderRadius: radius.xl },
  notice: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
  controls: { gap: spacing.md, padding: spacing.lg, backgroundColor: palette.scrim },
  torchButton: { alignSelf: 'center', paddingHorizontal: spacing.lg, backgroundColor: palette.translucentWhite },
});
