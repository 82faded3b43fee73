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
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Image: {
    compress: jest.fn(
      async (_, { maxWidth, quality }) => `file:///${maxWidth}-${quality}.jpg`,
    ),
  },
  getFileSize: jest.fn(),
}));

const { exists, mkdir, moveFile, unlink, writeFile } = jest.requireMock(
  '@dr.pogodin/react-native-fs',
);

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
  it('lowers the quality before the size, from the original each time', async () => {
    jest
      .mocked(getFileSize)
      .mockResolvedValueOnce('1000001')
      .mockResolvedValueOnce('1000000');
    expect(await photos.compress({ uri })).toEqual({
      uri: 'file:///1600-0.6.jpg',
    });
    expect(Image.compress).toHaveBeenLastCalledWith(
      uri,
      expect.objectContaining({ compressionMethod: 'auto', maxHeight: 1600 }),
    );
    expect(jest.mocked(unlink).mock.calls).toEqual([['file:///1600-0.8.jpg']]);
  });

  it('reaches 1 MB where the quality has no effect, as on iOS', async () => {
    const bytesPerPixel = 3;
    jest
      .mocked(getFileSize)
      .mockImplementation(async path =>
        String(Number(/\d+/.exec(path)?.[0]) ** 2 * bytesPerPixel),
      );
    expect(await photos.compress({ uri })).toEqual({
      uri: 'file:///560-0.5.jpg',
    });
  });

  it('keeps an original that the compressor handed back for the next step', async () => {
    jest.mocked(Image.compress).mockResolvedValueOnce(uri);
    jest
      .mocked(getFileSize)
      .mockResolvedValueOnce('1200000')
      .mockResolvedValueOnce('900000');
    await photos.compress({ uri });
    expect(unlink).not.toHaveBeenCalled();
  });

  it('rejects a file whose size cannot be read', async () => {
    jest.mocked(getFileSize).mockResolvedValue('');
    await expect(photos.compress({ uri })).rejects.toThrow('exceeds');
  });
});

describe('a photo folder', () => {
  it("moves a draft's photo out of the cache, and out of iCloud's reach", async () => {
    expect(await photos.draftFolder.save('id', { uri })).toEqual({
      uri: 'file:///documents/draft-photos/id.jpg',
    });
    expect(mkdir).toHaveBeenCalledWith('/documents/draft-photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(moveFile).toHaveBeenCalledWith(
      uri,
      '/documents/draft-photos/id.jpg',
    );
  });

  it('names a thumbnail only once it is completely written', async () => {
    const path = '/caches/lot-thumbnails/id.jpg';
    await photos.thumbnailFolder.save('id', {
      uri: 'data:image/jpeg;base64,QUJD',
    });
    expect(writeFile).toHaveBeenCalledWith(`${path}.partial`, 'QUJD', 'base64');
    expect(moveFile).toHaveBeenCalledWith(`${path}.partial`, path);
  });

  it('is empty before its directory exists', async () => {
    jest.mocked(exists).mockResolvedValueOnce(false);
    expect(await photos.draftFolder.listIds()).toEqual([]);
  });
});

it('gives the upload the type without which Android fails', async () => {
  globalThis.FormData = PhoneFormData;
  expect((await photos.toFormData({ uri })).getParts()).toMatchObject([
    { fieldName: 'file', uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});
