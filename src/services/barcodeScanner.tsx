import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

/** `blocked` means that only the phone's settings can grant it. */
export type CameraPermission = 'granted' | 'askable' | 'blocked';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onError: (error: Error) => void;
}

export interface BarcodeScanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const FOOD_BARCODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

function CameraViewfinder({ isTorchOn, onScan, onError }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={FOOD_BARCODES}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export function createCameraBarcodeScanner(): BarcodeScanner {
  return {
    getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
    Viewfinder: CameraViewfinder,
  };
}
