import { describe, expect, jest, test } from '@jest/globals';
import { photoUrls } from '@kwian/core/contract/common/fields';
import {
  UNATTACHED_UPLOAD_TTL_MS,
  uploadRoutes,
} from '@kwian/core/contract/services/uploads';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';
import { Refused, Unreachable } from '../../src/domain/api';
import { CACHE_STORAGE_KEY } from '../../src/domain/session';
import { Button } from '../../src/presentation/components/controls/Button';
import { SubmitButton } from '../../src/presentation/components/form/SubmitButton';
import { useFormDraft } from '../../src/presentation/components/form/useFormDraft';
import { useSchemaForm } from '../../src/presentation/components/form/useSchemaForm';
import { FormPhotoField } from '../../src/presentation/components/photo/PhotoField';
import { deferred } from '../support/deferred';
import { sampleSession } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

const evidenceSchema = z.object({ reason: z.string(), photoUrls });
const onSend = jest.fn();
const QUOTA_REFUSAL = new Refused(409, {
  code: 'too_many_uploads',
  message: 'Too many photos',
});

function EvidenceForm({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(evidenceSchema, {
    reason: 'Wet and short',
    photoUrls: [],
  });
  const discardDraft = useFormDraft('evidence', form);
  function discard() {
    discardDraft();
    onClose();
  }
  const send = form.submit(values => {
    onSend(values.photoUrls);
    discard();
  });
  return (
    <>
      <FormPhotoField
        label="Evidence"
        control={form.control}
        name="photoUrls"
      />
      <SubmitButton control={form.control} label="Send" onPress={send} />
      <Button label="Leave" onPress={onClose} />
      <Button label="Discard" onPress={discard} />
    </>
  );
}

function Order() {
  const [isOpen, setOpen] = useState(true);
  return isOpen && <EvidenceForm onClose={() => setOpen(false)} />;
}

const getButton = (name: string) => screen.getByRole('button', { name });
const press = (name: string) => settle(() => fireEvent.press(getButton(name)));
const countPhotos = () => screen.queryAllByLabelText(/^Remove photo/).length;
const listFiles = (app: TestApp) => app.device.photos.draftFolder.listIds();

async function showForm(pickedCount = 1) {
  const app = new TestApp();
  const photos = Array.from({ length: pickedCount }, (_, index) => ({
    uri: `file:///${index}.jpg`,
  }));
  app.device.photos.pick.mockResolvedValue({ outcome: 'picked', photos });
  app.device.photos.compress.mockImplementation(({ uri }) =>
    Promise.resolve({ uri: `${uri}.small` }),
  );
  await app.show(<Order />);
  return app;
}

async function restartApp({ device }: TestApp, elapsedMs = 0) {
  screen.unmount();
  const app = new TestApp({ device });
  app.nowMs += elapsedMs;
  await app.show(<Order />);
  return app;
}

describe('picking', () => {
  test('refuses a sixth photo, also from a picker that ignores its limit', async () => {
    const app = await showForm(6);
    await press('Choose from gallery');
    expect(screen.getByRole('alert')).toHaveTextContent('Up to 5 photos');
    expect(countPhotos()).toBe(5);

    await press('Take photo');
    expect(app.device.photos.pick.mock.calls).toEqual([['gallery', 5]]);
  });

  test('explains a denied camera, with a link to settings', async () => {
    const app = await showForm();
    app.device.photos.pick.mockResolvedValue({ outcome: 'denied' });
    await press('Take photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/needs the camera/);

    await press('Open settings');
    expect(app.device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('marks an unreadable file, and uploads the others', async () => {
    const app = await showForm(2);
    app.device.photos.compress.mockRejectedValueOnce(new Error('Not an image'));
    await press('Choose from gallery');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
    expect(app.api.uploads).toEqual([{ uri: 'file:///1.jpg.small' }]);
  });

  test('still uploads when the disk is full', async () => {
    const app = await showForm();
    jest
      .spyOn(app.device.photos.draftFolder, 'save')
      .mockRejectedValue(new Error('ENOSPC'));
    await press('Take photo');
    expect(app.api.uploads).toHaveLength(1);
  });
});

describe('an unsent photo', () => {
  test('is kept without a signal, and uploaded when it returns', async () => {
    const app = await showForm();
    await app.setOnline(false);
    for (let count = 0; count < 3; count++) await press('Take photo');
    expect(screen.getAllByText('Waiting')).toHaveLength(3);

    await app.setOnline(true);
    await press('Send');
    expect(app.api.uploads).toHaveLength(3);
    expect(onSend).toHaveBeenLastCalledWith([
      '/uploads/photo-1',
      '/uploads/photo-2',
      '/uploads/photo-3',
    ]);
  });

  test('shows its own progress, and holds the form back', async () => {
    const app = await showForm(2);
    const uploadPhoto = jest
      .spyOn(app.api, 'uploadPhoto')
      .mockReturnValue(deferred<void>().promise);
    await press('Choose from gallery');
    await settle(() => uploadPhoto.mock.calls[0][2].onProgress(40));

    expect(screen.getByText('Sending 40%')).toBeOnTheScreen();
    expect(screen.getByText('Sending photos: 2 to go')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  test('is retried without a tap after a lost answer', async () => {
    const app = await showForm();
    jest.spyOn(app.api, 'uploadPhoto').mockRejectedValueOnce(new Unreachable());
    await press('Take photo');
    await waitFor(() => expect(app.api.uploads).toHaveLength(1));
  });

  test('is uploaded after its screen was left', async () => {
    const app = await showForm();
    await app.setOnline(false);
    await press('Take photo');
    await press('Leave');

    await app.setOnline(true);
    expect(app.api.uploads).toHaveLength(1);
  });

  test('is uploaded after a restart', async () => {
    const app = await showForm(2);
    await app.setOnline(false);
    await press('Choose from gallery');

    expect((await restartApp(app)).api.uploads).toHaveLength(2);
    expect(countPhotos()).toBe(2);
  });

  test('survives a restart during its compression', async () => {
    const app = await showForm();
    app.device.photos.compress.mockReturnValueOnce(
      new Promise(() => undefined),
    );
    await press('Take photo');

    expect((await restartApp(app)).api.uploads).toEqual([
      { uri: 'file:///0.jpg.small' },
    ]);
  });
});

describe('a refused photo', () => {
  async function refuseFirstOfTwo() {
    const app = await showForm(2);
    jest.spyOn(app.api, 'uploadPhoto').mockRejectedValueOnce(QUOTA_REFUSAL);
    await press('Choose from gallery');
  }

  test('shows the reason, and can be sent again', async () => {
    await refuseFirstOfTwo();
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many photos/);
    expect(getButton('Send')).toBeDisabled();

    await press('Send it again');
    expect(getButton('Send')).toBeEnabled();
  });

  test('is left out once the user confirms it', async () => {
    await refuseFirstOfTwo();
    await press('Leave them out');
    expect(countPhotos()).toBe(2);

    await press('Delete these photos');
    await press('Send');
    expect(onSend).toHaveBeenLastCalledWith(['/uploads/photo-2']);
  });
});

describe('an uploaded photo', () => {
  test.each([
    ['is not uploaded again after a restart', 0, 0],
    ['is uploaded again once it may have expired', UNATTACHED_UPLOAD_TTL_MS, 1],
  ])('%s', async (_, elapsedMs, expectedCount) => {
    const app = await showForm();
    await press('Take photo');
    expect((await restartApp(app, elapsedMs)).api.uploads).toHaveLength(
      expectedCount,
    );
  });

  test('in a draft of release 1.0, which has no local file, is sent as it is', async () => {
    const app = await showForm();
    const { user } = JSON.parse(String(app.device.secret));
    const evidence = { reason: 'Wet and short', photoUrls: ['/uploads/old'] };
    app.device.stored.set(
      `user:${user.id}:drafts`,
      JSON.stringify({ state: { evidence }, version: 0 }),
    );

    await restartApp(app);
    await press('Send');
    expect(onSend).toHaveBeenLastCalledWith(['/uploads/old']);
  });
});

describe('cleaning up', () => {
  test.each(['Send', 'Discard', 'Remove photo 1'])(
    'follows "%s"',
    async button => {
      const app = await showForm();
      await press('Take photo');
      expect(await listFiles(app)).toEqual(['photo-1']);

      await press(button);
      expect(await listFiles(app)).toEqual([]);
      expect(app.api.callsTo(uploadRoutes.discard)).toEqual([
        { params: { id: 'photo-1' } },
      ]);
    },
  );

  test('cancels the upload of a removed photo', async () => {
    const app = await showForm();
    const uploadPhoto = jest
      .spyOn(app.api, 'uploadPhoto')
      .mockReturnValue(deferred<void>().promise);
    await press('Take photo');
    await press('Remove photo 1');
    expect(uploadPhoto.mock.calls[0][2].signal.aborted).toBe(true);
  });

  test("deletes the picker's copy", async () => {
    const app = await showForm();
    await press('Take photo');
    expect(app.device.photos.removePicked).toHaveBeenCalledWith({
      uri: 'file:///0.jpg',
    });
  });

  test('deletes an orphaned file at the next start', async () => {
    const app = await showForm();
    await app.device.photos.draftFolder.save('orphan', {
      uri: 'file:///orphan.jpg',
    });
    expect(await listFiles(await restartApp(app))).toEqual([]);
  });

  test('leaves no photo or thumbnail after signing out', async () => {
    const app = await showForm();
    const { thumbnailFolder } = app.device.photos;
    await thumbnailFolder.save('lot', { uri: 'file:///lot.jpg' });
    await press('Take photo');
    screen.unmount();

    await app.services.session.signOut();
    expect(await listFiles(app)).toEqual([]);
    expect(await thumbnailFolder.listIds()).toEqual([]);
  });
});

describe('a session that the server ends', () => {
  async function expireWithPhoto() {
    const app = await showForm();
    await press('Take photo');
    screen.unmount();
    const { session } = app.services;
    await session.state
      .getState()
      .storage.setItem(CACHE_STORAGE_KEY, 'answers');
    await session.expire(session.grant);
    return app;
  }

  test('keeps the draft and its photo for the same user', async () => {
    const app = await expireWithPhoto();
    await app.services.session.open(Promise.resolve(sampleSession('buyer')));
    await restartApp(app);
    expect(countPhotos()).toBe(1);
    expect(await listFiles(app)).toEqual(['photo-1']);
  });

  test('leaves neither once another user signs in', async () => {
    const app = await expireWithPhoto();
    await app.services.session.open(Promise.resolve(sampleSession('admin')));
    await restartApp(app);
    expect([...app.device.stored.values()].join()).not.toContain('photo-1');
    expect(await listFiles(app)).toEqual([]);
  });

  test("deletes the server's saved answers at once", async () => {
    const app = await expireWithPhoto();
    expect([...app.device.stored.values()]).not.toContain('answers');
  });
});
