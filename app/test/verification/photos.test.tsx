import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { Unreachable } from '../../src/domain/api';
import { FormPhotoField } from '../../src/presentation/components/photo/PhotoField';
import {
  MAX_SCALE,
  moveZoom,
  WHOLE_PHOTO,
} from '../../src/presentation/components/photo/zoom';
import { deferred } from '../support/deferred';
import { settle, TestApp } from '../support/TestApp';
import { tap } from './hands';

function Evidence() {
  const { control } = useForm<{ urls: string[] }>({
    defaultValues: { urls: [] },
  });
  const urls = useWatch({ control, name: 'urls' });
  return (
    <FormPhotoField
      label="Evidence"
      hint={`Holds: ${urls.join(' ')}`}
      control={control}
      name="urls"
    />
  );
}

async function fieldPicking(count: number) {
  const app = new TestApp();
  const photos = Array.from({ length: count }, (_, index) => ({
    uri: `file:///${index}.jpg`,
  }));
  app.device.photos.pick.mockResolvedValue({ outcome: 'picked', photos });
  app.device.photos.compress.mockImplementation(({ uri }) =>
    Promise.resolve({ uri: `${uri}.small` }),
  );
  await app.show(<Evidence />);
  return app;
}

const thumbnails = () => screen.queryAllByLabelText(/^Remove photo/);

test('a sixth photo is refused, also from a picker that ignores its limit', async () => {
  const app = await fieldPicking(6);
  await tap('Choose from gallery');
  expect(screen.getByRole('alert')).toHaveTextContent('Up to 5 photos');
  expect(thumbnails()).toHaveLength(5);

  await tap('Take photo');
  expect(app.device.photos.pick.mock.calls).toEqual([['gallery', 5]]);
});

test('photos that were not sent can be sent again without picking them again', async () => {
  const app = await fieldPicking(3);
  jest
    .spyOn(app.api, 'uploadPhoto')
    .mockResolvedValueOnce('/uploads/first')
    .mockRejectedValueOnce(new Unreachable());
  await tap('Choose from gallery');
  expect(thumbnails()).toHaveLength(1);

  await tap('Send it again');

  expect(thumbnails()).toHaveLength(3);
  expect(app.api.uploads).toEqual([
    { uri: 'file:///1.jpg.small' },
    { uri: 'file:///2.jpg.small' },
  ]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a photo removed during an upload stays removed', async () => {
  const app = await fieldPicking(1);
  await tap('Take photo');
  const upload = deferred<string>();
  jest.spyOn(app.api, 'uploadPhoto').mockReturnValue(upload.promise);
  await tap('Take photo');

  await settle(() => fireEvent.press(screen.getByLabelText('Remove photo 1')));
  await settle(() => upload.resolve('/uploads/slow'));

  expect(screen.getByText('Holds: /uploads/slow')).toBeOnTheScreen();
});

test('a denied camera is explained, with a link to settings', async () => {
  const app = await fieldPicking(0);
  app.device.photos.pick.mockResolvedValue({ outcome: 'denied' });
  await tap('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/needs the camera/);

  await tap('Open settings');
  expect(app.device.system.openSettings).toHaveBeenCalledTimes(1);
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
