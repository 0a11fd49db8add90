import jsQR from 'jsqr';
import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { QrScanner, QrScannerProps } from '../../../src/types/device';
import { chooseFiles, drawImageFile } from './files';
import type { SettingsStore } from './phoneSettings';

async function decodeQrCode(file: File): Promise<string | null> {
  const context = await drawImageFile(file);
  const { width, height } = context.canvas;
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

/** Creates a scanner that decodes a chosen picture instead of the camera's frames. */
export function createQrScanner(settings: SettingsStore): QrScanner {
  return function PictureQrScanner({ onScan, onError }: QrScannerProps) {
    const [hasFailed, setHasFailed] = useState(false);
    const initialOnError = useRef(onError);

    useEffect(() => {
      if (settings.get().isCameraDenied) {
        initialOnError.current('cameraPermissionDenied');
      }
    }, []);

    async function scanPicture(): Promise<void> {
      const [file] = await chooseFiles({ accept: 'image/*' });
      if (!file) {
        return;
      }
      const text = await decodeQrCode(file).catch(() => null);
      setHasFailed(text === null);
      if (text !== null) {
        onScan(text);
      }
    }

    return (
      <Pressable
        role="button"
        testID="qr-scanner-stand-in"
        style={styles.viewfinder}
        onPress={scanPicture}
      >
        <Text style={styles.label}>Choose a picture of a QR code</Text>
        {hasFailed && <Text style={styles.label}>That picture has no QR code.</Text>}
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: '#0F172A',
  },
  label: {
    maxWidth: 160,
    color: '#FFFFFF',
    fontFamily: 'Inter-Medium',
    fontSize: 15,
    textAlign: 'center',
  },
});
