import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText, Card, EmptyState, IconButton } from '../../../components';
import { useOnForeground } from '../../../hooks/useOnForeground';
import type { CameraPermission } from '../../../services/barcodeScanner';
import { reportError } from '../../../services/errorReporting';
import { useServices } from '../../../services/services';
import { colors, radii, spacing } from '../../../theme';

const CORNER_SIZE = 30;
const CORNER_WIDTH = 3;

interface ScannerPanelProps {
  /** Shown at the foot of the viewfinder. */
  statusText: string;
  onScan: (text: string) => void;
}

/** The viewfinder, or what keeps it from opening. */
export function ScannerPanel({ statusText, onScan }: ScannerPanelProps) {
  const { barcodeScanner } = useServices();
  const isFocused = useIsFocused();
  const [cameraState, setCameraState] = useState<CameraPermission | 'checking' | 'failed'>('checking');
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleError(error: unknown) {
    reportError('openCamera', error);
    setCameraState('failed');
  }
  const checkPermission = () => barcodeScanner.getPermission().then(setCameraState, handleError);
  const requestPermission = () => barcodeScanner.requestPermission().then(setCameraState, handleError);
  // Also covers the return from the phone's settings.
  useOnForeground(checkPermission);

  if (cameraState !== 'granted' && cameraState !== 'checking') {
    const emptyStates = {
      askable: {
        icon: 'barcode-outline',
        title: 'Scan the package',
        message: 'The camera only reads the barcode. No picture is saved or sent.',
        action: { label: 'Turn on camera', onPress: requestPermission },
      },
      blocked: {
        icon: 'camera-outline',
        tone: 'amber',
        title: 'Camera access is off',
        message: "Allow it in your phone's settings, or type the digits below.",
        action: { label: 'Open settings', onPress: () => Linking.openSettings() },
      },
      failed: {
        icon: 'alert-circle',
        tone: 'error',
        title: "We couldn't open the camera",
        message: 'Try again, or type the digits below.',
        action: { label: 'Try again', onPress: checkPermission },
      },
    } as const;
    return (
      <Card style={styles.panel}>
        <EmptyState {...emptyStates[cameraState]} />
      </Card>
    );
  }

  const isCameraOn = cameraState === 'granted' && isFocused;
  return (
    <View style={[styles.panel, styles.viewfinder]}>
      {isCameraOn && (
        <barcodeScanner.Viewfinder isTorchOn={isTorchOn} onScan={onScan} onError={handleError} />
      )}
      <View style={styles.target}>
        <View style={[styles.corner, { top: 0, left: 0 }]} />
        <View style={[styles.corner, { top: 0, right: 0, transform: [{ rotate: '90deg' }] }]} />
        <View style={[styles.corner, { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] }]} />
        <View style={[styles.corner, { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] }]} />
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-outline'}
          label={isTorchOn ? 'Turn off the light' : 'Turn on the light'}
          variant={isTorchOn ? 'filled' : 'outlined'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.status}>
        <AppText variant="label" align="center" aria-live="polite">
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 270 },
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  target: { width: '76%', height: 150, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.field,
    borderColor: colors.primary,
  },
  torch: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  status: {
    position: 'absolute',
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
