import { describe, expect, it, jest } from '@jest/globals';
import { getFileSize, Image } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestMultiple } from 'react-native-permissions';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { photos } from '../../src/data/device/photos';
import { runOn } from './platform';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Image: {
    compress: jest.fn(async (_, { quality }) => `file:///${quality}.jpg`),
  },
  getFileSize: jest.fn(),
}));

const uri = 'file:///cache/rn_image_picker_lib_temp.jpg';
const asset = {
  uri,
  type: 'image/jpg',
  width: 1600,
  height: 1200,
  fileSize: 2_400_000,
};

describe('picking', () => {
  it.each([
    [{ assets: [asset] }, { outcome: 'picked', photos: [{ uri }] }],
    [{ didCancel: true }, { outcome: 'cancelled' }],
    [{ errorCode: 'permission' }, { outcome: 'denied' }],
    [{ errorCode: 'camera_unavailable' }, { outcome: 'unavailable' }],
    [
      { errorCode: 'others', errorMessage: 'No Activity found' },
      { outcome: 'unavailable' },
    ],
  ])('reads %j', async (response, result) => {
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await photos.pick('camera', 1)).toEqual(result);
  });

  it('finds a blocked camera on iOS, where the picker would show a black screen', async () => {
    jest
      .mocked(requestMultiple)
      .mockResolvedValueOnce({ 'ios.permission.CAMERA': 'blocked' });
    expect(await photos.pick('camera', 1)).toEqual({ outcome: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('asks for no camera permission on Android, where none is declared', async () => {
    runOn('android');
    jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
    expect(await photos.pick('camera', 1)).toMatchObject({ outcome: 'picked' });
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    [3, 3],
    [0, 1],
  ])(
    'turns a limit of %d into %d resized JPEGs',
    async (limit, selectionLimit) => {
      jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
      await photos.pick('gallery', limit);
      expect(launchImageLibrary).toHaveBeenCalledWith({
        mediaType: 'photo',
        quality: 0.9,
        maxWidth: 1600,
        maxHeight: 1600,
        selectionLimit,
      });
    },
  );
});

describe('compressing', () => {
  it('lowers the quality, from the original each time, until the file is within 1 MB', async () => {
    jest
      .mocked(getFileSize)
      .mockResolvedValueOnce('1900000')
      .mockResolvedValueOnce('1000001')
      .mockResolvedValueOnce('1000000');
    expect(await photos.compress({ uri })).toEqual({ uri: 'file:///0.5.jpg' });
    expect(Image.compress).toHaveBeenLastCalledWith(
      uri,
      expect.objectContaining({
        compressionMethod: 'auto',
        maxWidth: 1600,
        maxHeight: 1600,
      }),
    );
  });

  it.each(['1200000', ''])('rejects when the size stays %p', async size => {
    jest.mocked(getFileSize).mockResolvedValue(size);
    await expect(photos.compress({ uri })).rejects.toThrow('too large');
  });
});

it('gives the upload the type without which Android fails', async () => {
  globalThis.FormData = PhoneFormData;
  expect((await photos.toFormData({ uri })).getParts()).toMatchObject([
    { fieldName: 'file', uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});
