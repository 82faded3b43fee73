import { expect, it, jest } from '@jest/globals';
import { text } from '@kwian/core/contract/common/fields';
import {
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { AppText } from '../../src/presentation/components/display/AppText';
import { ReasonDialog } from '../../src/presentation/components/form/ReasonDialog';
import { FieldError } from '../../src/presentation/components/inputs/Field';
import { Screen } from '../../src/presentation/components/layout/Screen';
import { Sheet } from '../../src/presentation/components/overlays/Sheet';
import { useIsInFront } from '../../src/presentation/hooks/app/useIsInFront';
import { emitAppState } from '../support/appState';
import { settle, TestApp } from '../support/TestApp';

const footer = <AppText>Confirm</AppText>;

it.each([
  ['screen', <Screen footer={footer}>{null}</Screen>],
  ['sheet', <Sheet title="Bid" footer={footer} onClose={jest.fn()} />],
])("keeps a %s's footer above the keyboard", async (_container, element) => {
  const app = new TestApp();
  await app.show(element);
  const avoider = screen.UNSAFE_getByType(app.device.KeyboardAvoider);
  expect(within(avoider).getByText('Confirm')).toBeOnTheScreen();
});

const Probe = () => <AppText>{useIsInFront() ? 'awake' : 'asleep'}</AppText>;

it('stays in the foreground while iOS reports "inactive"', async () => {
  await new TestApp().show(<Probe />);
  await emitAppState('inactive');
  expect(screen.getByText('awake')).toBeOnTheScreen();
});

it('is awake when Android reopens the app in a process that lived on', async () => {
  const app = new TestApp();
  await app.show(<Probe />);
  await emitAppState('background');
  expect(screen.getByText('asleep')).toBeOnTheScreen();

  // The new activity reports "active" before React has mounted anything to hear it.
  screen.unmount();
  await app.show(<Probe />);

  expect(screen.getByText('awake')).toBeOnTheScreen();
});

it('asks about a typed reason in the modal that is already open', async () => {
  await new TestApp().show(
    <ReasonDialog
      title="Cancel the lot?"
      schema={text(5, 50)}
      confirmLabel="Send"
      onSubmit={() => Promise.resolve()}
      onClose={jest.fn()}
    />,
  );
  const modal = () => screen.UNSAFE_getByType(Modal).instance;
  const opened = modal();
  await settle(() =>
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Flooded'),
  );

  await settle(() => opened.props.onRequestClose());

  expect(screen.queryByLabelText('Reason')).toBeNull();
  expect(modal() === opened).toBe(true);
});

it('has TalkBack read out a fault as it appears', () => {
  render(<FieldError message="Too low" />);
  expect(screen.getByText('Too low')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
