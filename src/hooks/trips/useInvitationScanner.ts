import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { parseInvitationLink } from '../../../domain/trips/joinCode';

type ScannerStatus = 'idle' | 'scanning' | 'cameraPermissionDenied' | 'cameraUnavailable';

/** Calls `onCode` once for the first invitation that the camera sees, and stops the camera. */
export function useInvitationScanner(onCode: (joinCode: string) => void) {
  const [status, setStatus] = useState<ScannerStatus>('idle');
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  // The camera reports a code on every frame, also before the state change has rendered.
  const hasFoundCode = useRef(false);

  function startScanning(): void {
    Keyboard.dismiss();
    hasFoundCode.current = false;
    setHasSeenOtherCode(false);
    setStatus('scanning');
  }

  function handleScan(text: string): void {
    const joinCode = parseInvitationLink(text);
    if (!joinCode) {
      setHasSeenOtherCode(true);
    } else if (!hasFoundCode.current) {
      hasFoundCode.current = true;
      setStatus('idle');
      onCode(joinCode);
    }
  }

  return {
    status,
    hasSeenOtherCode,
    startScanning,
    stopScanning: () => setStatus('idle'),
    handleScan,
    handleCameraError: setStatus,
  };
}
