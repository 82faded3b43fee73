import { describe, expect, it, jest } from '@jest/globals';
import { text } from '@kwian/core/contract/common/fields';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { DraftNotice } from '../../src/presentation/components/form/DraftNotice';
import { EditMerger } from '../../src/presentation/components/form/EditMerger';
import { FormTextField } from '../../src/presentation/components/form/fields';
import { SubmitButton } from '../../src/presentation/components/form/SubmitButton';
import { useFormDraft } from '../../src/presentation/components/form/useFormDraft';
import { useSchemaForm } from '../../src/presentation/components/form/useSchemaForm';
import { tap, tapLabelled, type } from '../offer/clerk';
import type { FakeDevice } from '../support/FakeDevice';
import { sampleSession } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

const DRAFT_KEY = 'contact';
const DRAFT_NOTICE = /This is the draft/;
const CONFLICT_TITLE = 'Changed while you were editing';
const ORIGINAL = { name: 'Somchai', address: 'Old Road' };

const schema = z.object({ name: text(1, 50), address: text(1, 50) });
const server = createStore(() => ORIGINAL);
const save = jest.fn<(values: unknown) => unknown>();

function ContactForm() {
  const saved = useStore(server);
  const form = useSchemaForm(schema, saved);
  const { control } = form;
  const discardDraft = useFormDraft(DRAFT_KEY, form);
  const submit = form.submit(async values => {
    await save(values);
    discardDraft();
  });
  return (
    <>
      <DraftNotice draftKey={DRAFT_KEY} onDiscard={() => form.reset()} />
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField control={control} name="address" label="Address" />
      <SubmitButton control={control} label="Save" onPress={submit} />
      <EditMerger
        form={form}
        draftKey={DRAFT_KEY}
        saved={saved}
        fields={[
          { names: ['name'], label: 'Which name' },
          { names: ['address'], label: 'Which address' },
        ]}
      />
    </>
  );
}

async function openForm(app = new TestApp(), saved = {}) {
  save.mockReset();
  server.setState({ ...ORIGINAL, ...saved });
  await app.show(<ContactForm />);
  return app.device;
}

function restart(device: FakeDevice, saved = {}) {
  screen.unmount();
  return openForm(new TestApp({ device }), saved);
}

async function submitForm() {
  await tap('Save');
  return save.mock.lastCall?.[0];
}

describe('a draft', () => {
  async function restartWithDraft(saved = {}) {
    const device = await openForm();
    await type('Name', 'Malee');
    return restart(device, saved);
  }

  it('is not announced while it is being typed', async () => {
    await openForm();
    await type('Name', 'Malee');
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('is restored and announced after a restart', async () => {
    await restartWithDraft();
    expect(screen.getByText(DRAFT_NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Malee');
  });

  it('does not bring back a value that has changed since', async () => {
    await restartWithDraft({ address: 'New Road' });
    expect(await submitForm()).toEqual({ name: 'Malee', address: 'New Road' });
  });

  it('is gone for good once discarded', async () => {
    const device = await restartWithDraft();
    await tap('Discard the draft');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Somchai');
    await restart(device);
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('is gone once saved', async () => {
    const device = await restartWithDraft();
    await submitForm();
    await restart(device);
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('is dropped if the server already has its values', async () => {
    await restartWithDraft({ name: 'Malee' });
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('shows a conflict with a later change to the same field', async () => {
    await restartWithDraft({ name: 'Niran' });
    await tap('Niran', 'Continue');
    expect(await submitForm()).toEqual({ ...ORIGINAL, name: 'Niran' });
  });

  it('from release 1.0 asks about each field that differs', async () => {
    const app = new TestApp();
    app.device.stored.set(
      `user:${sampleSession('buyer').user.id}:drafts`,
      JSON.stringify({
        state: { [DRAFT_KEY]: { ...ORIGINAL, name: 'Malee' } },
        version: 0,
      }),
    );
    await openForm(app, { address: 'New Road' });
    await tap('New Road', 'Continue');
    expect(await submitForm()).toEqual({ name: 'Malee', address: 'New Road' });
  });
});

describe("a colleague's save during an edit", () => {
  async function editBeside(theirChanges: object) {
    const device = await openForm();
    await type('Name', 'Malee');
    await settle(() => server.setState(theirChanges));
    return device;
  }

  it('is merged without a question if it changed other fields', async () => {
    await editBeside({ address: 'New Road' });
    expect(screen.queryByText(CONFLICT_TITLE)).toBeNull();
    expect(await submitForm()).toEqual({ name: 'Malee', address: 'New Road' });
  });

  it('is no conflict if it differs only in how it was typed', async () => {
    await openForm();
    await type('Name', ' Malee\u200B');
    await settle(() => server.setState({ name: 'Malee' }));
    expect(screen.queryByText(CONFLICT_TITLE)).toBeNull();
  });

  it('does not become part of the draft', async () => {
    const device = await editBeside({ address: 'New Road' });
    await restart(device, { address: 'Newest Road' });
    expect(await submitForm()).toEqual({
      name: 'Malee',
      address: 'Newest Road',
    });
  });

  it.each(['Malee', 'Niran'])(
    'lets the user choose %s in a conflict',
    async name => {
      await editBeside({ name: 'Niran', address: 'New Road' });
      await tap(name, 'Continue');
      expect(await submitForm()).toEqual({ name, address: 'New Road' });
    },
  );

  it('leaves the message of a failed save on screen', async () => {
    await openForm();
    save.mockImplementation(() => Promise.reject(new Error()));
    await submitForm();
    await settle(() => server.setState({ address: 'New Road' }));
    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
  });
});

it.each([
  ['Save the draft and close', 1],
  ['Discard', 0],
])('leaving a form by "%s" leaves %d drafts', async (choice, draftCount) => {
  await new TestApp().launch(BuyerApp);
  await tap('Account', 'Edit profile');
  await type('Company name', 'Mun River Mill');
  await tapLabelled('Back');
  await tap(choice, 'Edit profile');
  expect(screen.queryAllByDisplayValue('Mun River Mill')).toHaveLength(
    draftCount,
  );
});
