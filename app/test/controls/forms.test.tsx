import { expect, jest, test } from '@jest/globals';
import { text } from '@kwian/core/contract/common/fields';
import { REQUIRED } from '@kwian/core/contract/common/issues';
import { fireEvent, screen } from '@testing-library/react-native';
import { Refused, Unreachable } from '../../src/domain/api';
import { AppText } from '../../src/presentation/components/display/AppText';
import { ReasonDialog } from '../../src/presentation/components/form/ReasonDialog';
import { ErrorBoundary } from '../../src/presentation/components/states/ErrorBoundary';
import { settle, TestApp } from '../support/TestApp';

const tap = (name: string) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));
const type = (reason: string) =>
  settle(() => fireEvent.changeText(screen.getByLabelText('Reason'), reason));

async function ask(language: 'en' | 'th' = 'en') {
  const calls = {
    onSubmit: jest.fn<(reason: string) => Promise<unknown>>(),
    onClose: jest.fn(),
  };
  const app = new TestApp({ language });
  await app.show(
    <ReasonDialog
      title="Cancel the lot?"
      schema={text(5, 50)}
      confirmLabel="Send"
      {...calls}
    />,
  );
  return { ...calls, app };
}

test('a fault is worded in the current language, and nothing is sent', async () => {
  const { onSubmit, app } = await ask('th');

  await tap('Send');

  expect(screen.getByRole('alert')).toHaveTextContent('กรุณากรอกข้อมูลนี้');
  await settle(() => app.services.language.choose('en'));
  expect(await screen.findByText(REQUIRED.en)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a double tap submits the parsed value once', async () => {
  const { onSubmit, onClose } = await ask();
  await type('  Flooded ');
  const send = screen.getByRole('button', { name: 'Send' });

  await settle(() => [fireEvent.press(send), fireEvent.press(send)]);

  expect(onSubmit.mock.calls).toEqual([['Flooded']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

const refusal = (fields: Record<string, string>) =>
  new Refused(422, { code: 'invalid_input', message: 'In general', fields });

test.each([
  [refusal({ reason: 'By the field' }), 'By the field'],
  [refusal({ absent: 'By no field' }), 'In general'],
  [new Unreachable(), /did not answer/],
])(
  'a failed save is shown, loses nothing and can be repeated (%#)',
  async (error, message) => {
    const { onSubmit, onClose } = await ask();
    onSubmit.mockRejectedValueOnce(error);
    await type('Flooded');

    await tap('Send');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(onClose).not.toHaveBeenCalled();

    await tap('Send');
    expect(onSubmit.mock.calls).toEqual([['Flooded'], ['Flooded']]);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test('typed text is not dropped without a question', async () => {
  const { onClose } = await ask();
  await type('Flooded');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Flooded');
  expect(onClose).not.toHaveBeenCalled();
});

test('a screen that crashes can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockReturnValue();
  const load = jest.fn<() => string>(() => {
    throw new Error('Broken');
  });
  const Fragile = () => <AppText>{load()}</AppText>;
  await new TestApp().show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  load.mockReturnValue('Mended');

  await tap('Try again');

  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
