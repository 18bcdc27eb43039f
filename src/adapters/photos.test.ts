import * as ImagePicker from 'expo-image-picker';

import { createNativePhotoForm, maxEdgePixels, nativePhotoSource } from './photos';

const mockResize = jest.fn();
const mockSave = jest.fn();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
    }),
  },
}));

const getPendingResult = ImagePicker.getPendingResultAsync as jest.Mock;
const launchCamera = ImagePicker.launchCameraAsync as jest.Mock;
const launchGallery = ImagePicker.launchImageLibraryAsync as jest.Mock;
const requestCameraPermissions = ImagePicker.requestCameraPermissionsAsync as jest.Mock;
const { pickPhotos, getPendingPhotos } = nativePhotoSource;
const asset = { uri: 'file:///photo.heic', width: 800, height: 600 };

beforeEach(() => {
  launchGallery.mockResolvedValue({ assets: [asset] });
  mockSave.mockResolvedValue({ uri: 'file:///photo.jpg' });
});

it('returns a camera photo', async () => {
  requestCameraPermissions.mockResolvedValue({ granted: true });
  launchCamera.mockResolvedValue({ assets: [asset] });
  expect(await pickPhotos('camera', 1)).toEqual({ status: 'picked', uris: ['file:///photo.jpg'] });
});

it('reports a denied camera permission', async () => {
  requestCameraPermissions.mockResolvedValue({ granted: false });
  expect(await pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

it('returns no photos after a cancellation', async () => {
  launchGallery.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos('gallery', 1)).toEqual({ status: 'picked', uris: [] });
});

it('converts a HEIC photo to JPEG', async () => {
  await pickPhotos('gallery', 1);
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  [{ width: 4000, height: 3000 }, { width: maxEdgePixels }],
  [{ width: 3000, height: 4000 }, { height: maxEdgePixels }],
])('shrinks the longer edge of %j', async (size, expectedSize) => {
  launchGallery.mockResolvedValue({ assets: [{ ...asset, ...size }] });
  await pickPhotos('gallery', 1);
  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  await pickPhotos('gallery', 1);
  expect(mockResize).not.toHaveBeenCalled();
});

it('drops photos beyond the limit', async () => {
  launchGallery.mockResolvedValue({ assets: [asset, asset, asset] });
  expect(await pickPhotos('gallery', 2)).toMatchObject({ uris: { length: 2 } });
});

it('rejects when a photo cannot be encoded', async () => {
  mockSave.mockRejectedValue(new Error('ERR_IMAGE_WRITE'));
  await expect(pickPhotos('gallery', 1)).rejects.toThrow('ERR_IMAGE_WRITE');
});

it('recovers the result of an interrupted pick', async () => {
  getPendingResult.mockResolvedValue({ assets: [asset] });
  expect(await getPendingPhotos()).toEqual(['file:///photo.jpg']);
});

it.each([null, { code: 'ERR', message: 'failed' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    getPendingResult.mockResolvedValue(result);
    expect(await getPendingPhotos()).toEqual([]);
  },
);

it('uploads a file by its uri', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await createNativePhotoForm('file:///photo.jpg');
  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
