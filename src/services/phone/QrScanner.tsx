import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type CameraRuntimeError,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../types/device';
import { requestCameraPermission } from './cameraPermission';
import { operatingSystem } from './operatingSystem';

export function QrScanner({ onScan, onError }: QrScannerProps) {
  const device = useCameraDevice('back');
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);
  const [isForeground, setIsForeground] = useState(true);
  const reportError = useEffectEvent(onError);

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const text = codes.find(code => code.value)?.value;
      if (text) {
        onScan(text);
      }
    },
  });

  useEffect(() => operatingSystem.subscribeToForeground(setIsForeground), []);

  useEffect(() => {
    requestCameraPermission().then(setHasPermission, () => reportError('cameraUnavailable'));
  }, []);

  useEffect(() => {
    if (hasPermission === false) {
      reportError('cameraPermissionDenied');
    } else if (hasPermission && !device) {
      reportError('cameraUnavailable');
    }
  }, [hasPermission, device]);

  function handleCameraError({ code }: CameraRuntimeError) {
    const isDenied = code === 'permission/camera-permission-denied';
    onError(isDenied ? 'cameraPermissionDenied' : 'cameraUnavailable');
  }

  if (!hasPermission || !device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isForeground}
      codeScanner={codeScanner}
      // The default SurfaceView is not clipped by its parent's border radius.
      androidPreviewViewType="texture-view"
      onError={handleCameraError}
    />
  );
}
