import { Camera } from 'react-native-vision-camera';

/** Resolves to whether the permission is granted, prompting the user if necessary. */
export async function requestCameraPermission(): Promise<boolean> {
  if (Camera.getCameraPermissionStatus() === 'granted') {
    return true;
  }
  return (await Camera.requestCameraPermission()) === 'granted';
}
