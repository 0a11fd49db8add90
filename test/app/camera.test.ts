import './mockNativeModules';
import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Camera } from 'react-native-vision-camera';
import { camera } from '../../src/services/phone/camera';

const ASSET = { uri: 'file:///cache/page%201.jpg', fileName: 'page 1.jpg', type: 'image/jpg' };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00);
const SIZE_LIMIT = { maxWidth: 2000, maxHeight: 2000 };

beforeEach(async () => {
  jest.clearAllMocks();
  Camera.getCameraPermissionStatus.mockReturnValue('not-determined');
  Camera.requestCameraPermission.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
  await writeFile('/cache/page 1.jpg', Buffer.from(JPEG_BYTES).toString('base64'), 'base64');
});

describe('takePhoto', () => {
  test('returns the photo with a registered MIME type', async () => {
    expect(await camera.takePhoto()).toMatchObject({
      uri: ASSET.uri,
      name: 'page 1.jpg',
      mime: 'image/jpeg',
      byteCount: 4,
    });
  });

  test('reads the bytes of the photo', async () => {
    const photo = await camera.takePhoto();
    expect(await photo.readBytes()).toEqual(JPEG_BYTES);
  });

  test('limits both edges to 2000 px', async () => {
    await camera.takePhoto();
    expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining(SIZE_LIMIT));
  });

  test('does not prompt when the permission is already granted', async () => {
    Camera.getCameraPermissionStatus.mockReturnValue('granted');
    await camera.takePhoto();
    expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
  });

  test('rejects without launching the camera when the permission is denied', async () => {
    Camera.requestCameraPermission.mockResolvedValue('denied');
    await expect(camera.takePhoto()).rejects.toMatchObject({ code: 'cameraPermissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('returns null when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await camera.takePhoto()).toBeNull();
  });

  test.each([
    ['permission', 'cameraPermissionDenied'],
    ['camera_unavailable', 'cameraUnavailable'],
    ['others', 'cameraUnavailable'],
  ])('maps the error code %s to %s', async (errorCode, expectedCode) => {
    launchCamera.mockResolvedValue({ errorCode });
    await expect(camera.takePhoto()).rejects.toMatchObject({ code: expectedCode });
  });

  test('readBytes rejects with fileCorrupt after the system clears the cache', async () => {
    const photo = await camera.takePhoto();
    await unlink('/cache/page 1.jpg');
    await expect(photo.readBytes()).rejects.toMatchObject({ code: 'fileCorrupt' });
  });
});

describe('pickPhotos', () => {
  test('returns the photos in selection order', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, fileName: 'z.jpg' }, ASSET] });
    const photos = await camera.pickPhotos(3);
    expect(photos.map(photo => photo.name)).toEqual(['z.jpg', 'page 1.jpg']);
  });

  test('requests at most maxCount resized photos in a compatible format', async () => {
    await camera.pickPhotos(3);
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        ...SIZE_LIMIT,
        selectionLimit: 3,
        assetRepresentationMode: 'compatible',
      }),
    );
  });

  test('needs no camera permission', async () => {
    Camera.requestCameraPermission.mockResolvedValue('denied');
    expect(await camera.pickPhotos(3)).toHaveLength(1);
  });

  test('returns an empty array when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await camera.pickPhotos(3)).toEqual([]);
  });

  test.each([{ errorCode: 'others' }, { assets: [{}] }])(
    'rejects the response %j with fileCorrupt',
    async response => {
      launchImageLibrary.mockResolvedValue(response);
      await expect(camera.pickPhotos(3)).rejects.toMatchObject({ code: 'fileCorrupt' });
    },
  );
});
