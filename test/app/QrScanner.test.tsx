import './mockNativeModules';
import { AppState } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { act, create } from 'react-test-renderer';
import { QrScanner } from '../../src/services/phone/QrScanner';

const onScan = jest.fn();
const onError = jest.fn();

async function renderScanner() {
  const renderer = await act(async () => create(<QrScanner onScan={onScan} onError={onError} />));
  return { renderer, cameraView: renderer.root.findAllByType(Camera)[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  Camera.requestCameraPermission.mockResolvedValue('granted');
  useCameraDevice.mockReturnValue({ id: 'back' });
});

test('passes the first decoded value to onScan', async () => {
  const { cameraView } = await renderScanner();
  cameraView.props.codeScanner.onCodeScanned([{}, { value: 'K7M2QX' }, { value: 'other' }]);
  expect(onScan.mock.calls).toEqual([['K7M2QX']]);
});

test('reports a denied permission and renders no camera', async () => {
  Camera.requestCameraPermission.mockResolvedValue('denied');
  const { cameraView } = await renderScanner();
  expect(onError.mock.calls).toEqual([['cameraPermissionDenied']]);
  expect(cameraView).toBeUndefined();
});

test('does not report again when the onError prop changes', async () => {
  Camera.requestCameraPermission.mockResolvedValue('denied');
  const { renderer } = await renderScanner();
  await act(async () =>
    renderer.update(<QrScanner onScan={onScan} onError={code => onError(code)} />),
  );
  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports a device without a back camera', async () => {
  useCameraDevice.mockReturnValue(undefined);
  await renderScanner();
  expect(onError.mock.calls).toEqual([['cameraUnavailable']]);
});

test('reports a camera runtime error', async () => {
  const { cameraView } = await renderScanner();
  cameraView.props.onError({ code: 'device/camera-already-in-use' });
  expect(onError.mock.calls).toEqual([['cameraUnavailable']]);
});

test('deactivates the camera in the background', async () => {
  const { cameraView } = await renderScanner();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  expect(cameraView.props.isActive).toBe(true);
  await act(async () => emitAppState('background'));
  expect(cameraView.props.isActive).toBe(false);
});
