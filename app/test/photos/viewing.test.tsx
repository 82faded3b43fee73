import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Image } from 'react-native';
import { SubmitButton } from '../../src/presentation/components/form/SubmitButton';
import { DocumentPhoto } from '../../src/presentation/components/photo/DocumentPhoto';
import { DocumentPhotoField } from '../../src/presentation/components/photo/DocumentPhotoField';
import { PhotoGrid } from '../../src/presentation/components/photo/PhotoGrid';
import {
  MAX_SCALE,
  moveZoom,
  WHOLE_PHOTO,
} from '../../src/presentation/components/photo/zoom';
import { MAX_CACHED_THUMBNAILS } from '../../src/presentation/photos/thumbnailCache';
import type { FakeDevice } from '../support/FakeDevice';
import { settle, TestApp } from '../support/TestApp';

const URLS = ['/uploads/a', '/uploads/b'];
const LOT_PHOTOS = <PhotoGrid urls={URLS} isPublic />;

const press = (name: string) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));

async function show(subject: ReactElement, device?: FakeDevice) {
  if (device) screen.unmount();
  const app = new TestApp({ device });
  const loadPhoto = jest.spyOn(app.api, 'loadPhoto');
  await app.show(subject);
  return {
    device: app.device,
    loadPhoto,
    listDownloads: () =>
      loadPhoto.mock.calls.map(([url, size]) => `${size} ${url}`),
  };
}

test('a full photo is downloaded only when it is opened', async () => {
  const { listDownloads } = await show(LOT_PHOTOS);
  expect(listDownloads()).toEqual([
    'thumbnail /uploads/a',
    'thumbnail /uploads/b',
  ]);

  await press('Photo 2 of 2');
  expect(listDownloads().slice(2)).toEqual(['full /uploads/b']);
});

test('the thumbnail stands in while the full photo loads', async () => {
  const { loadPhoto } = await show(LOT_PHOTOS);
  loadPhoto.mockReturnValue(new Promise(() => undefined));
  await press('Photo 2 of 2');

  expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();
  expect(
    screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri),
  ).toEqual(['a', 'b', 'b'].map(id => `file:///uploads/${id}`));
});

test("a lot's thumbnails cost nothing after a restart", async () => {
  const { device } = await show(LOT_PHOTOS);
  const { listDownloads } = await show(LOT_PHOTOS, device);

  expect(listDownloads()).toEqual([]);
  expect(screen.getAllByLabelText('Photo 1 of 2').at(-1)).toHaveProp('source', {
    uri: 'file:///uploads/a',
  });
});

test.each([
  ['an ID', <DocumentPhoto key="id" url="/uploads/id" label="ID" />],
  ["an order's evidence", <PhotoGrid key="evidence" urls={['/uploads/a']} />],
])('%s is never stored on the phone', async (_, subject) => {
  const { device, listDownloads } = await show(subject);
  expect(listDownloads()).toHaveLength(1);
  expect(await device.photos.thumbnailFolder.listIds()).toEqual([]);
});

test('a full thumbnail cache is emptied at the next start', async () => {
  const { device } = await show(LOT_PHOTOS);
  const { thumbnailFolder } = device.photos;
  for (let index = 0; index < MAX_CACHED_THUMBNAILS; index++)
    await thumbnailFolder.save(`lot-${index}`, { uri: '' });

  await show(<></>, device);
  expect(await thumbnailFolder.listIds()).toEqual([]);
});

function IdForm() {
  const { control } = useForm({ defaultValues: { url: '/uploads/old' } });
  return (
    <>
      <DocumentPhotoField control={control} name="url" label="ID" />
      <SubmitButton control={control} label="Save" onPress={jest.fn()} />
    </>
  );
}

test("leaving out a failed retake restores a document's previous photo", async () => {
  const { device } = await show(<IdForm />);
  device.photos.compress.mockRejectedValue(new Error('Not an image'));
  for (const button of [
    'Retake',
    'Take photo',
    'Leave them out',
    'Delete these photos',
  ])
    await press(button);

  expect(screen.getAllByLabelText('ID').at(-1)).toHaveProp('source', {
    uri: 'file:///uploads/old',
  });
});

test('zooming keeps the centre in place, and the photo in its frame', () => {
  const frame = { width: 300, height: 500 };
  expect(moveZoom({ scale: 2, x: 40, y: -10 }, { scale: 2 }, frame)).toEqual({
    scale: 4,
    x: 80,
    y: -20,
  });
  expect(
    moveZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, frame),
  ).toEqual({ scale: 2, x: 150, y: -250 });
  expect(moveZoom(WHOLE_PHOTO, { scale: 99 }, frame).scale).toBe(MAX_SCALE);
  expect(moveZoom({ scale: 2, x: 150, y: 250 }, { scale: 0.1 }, frame)).toEqual(
    WHOLE_PHOTO,
  );
});
