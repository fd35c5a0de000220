import { StyleSheet } from 'react-native';

import { Button, Stack } from '../src/components';
import type { BarcodeScanner, CameraPermission, ViewfinderProps } from '../src/services/barcodeScanner';

/** The demo seed has a product with this code. */
const PRODUCT_BARCODE = '2000000000015';
/** The UPC-A form of 0012345678905, which no product has. */
const UNKNOWN_BARCODE = '012345678905';

function FakeViewfinder({ onScan }: ViewfinderProps) {
  return (
    <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Button
        label="Scan a product"
        variant="secondary"
        size="small"
        onPress={() => onScan(PRODUCT_BARCODE)}
      />
      <Button
        label="Scan an unknown code"
        variant="secondary"
        size="small"
        onPress={() => onScan(UNKNOWN_BARCODE)}
      />
    </Stack>
  );
}

/** Shows two buttons in place of the camera. A request is granted unless `initialPermission` is `blocked`. */
export function createFakeBarcodeScanner(initialPermission: CameraPermission = 'granted'): BarcodeScanner {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'blocked' ? 'blocked' : 'granted'),
    Viewfinder: FakeViewfinder,
  };
}
