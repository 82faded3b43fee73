import { expect, it, jest } from '@jest/globals';
import { text } from '@kwian/core/contract/common/fields';
import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type AppStateStatus,
} from 'react-native';
import { AppText } from '../../src/presentation/components/display/AppText';
import { ReasonDialog } from '../../src/presentation/components/form/ReasonDialog';
import { FieldError } from '../../src/presentation/components/inputs/Field';
import { KeyboardSafeView } from '../../src/presentation/components/layout/KeyboardSafeView';
import { useIsInFront } from '../../src/presentation/hooks/app/useIsInFront';
import { runOn } from '../device/platform';
import { settle, TestApp } from '../support/TestApp';

it("gives all the room back once Android's keyboard has gone", async () => {
  const [height, systemBars, keyboard] = [640, 72, 280];
  const report = (event: string, screenY: number) =>
    settle(() =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }),
    );
  runOn('android');
  render(<KeyboardSafeView>{null}</KeyboardSafeView>);
  const view = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const padding = () => StyleSheet.flatten(view.props.style).paddingBottom;
  await settle(() =>
    view.props.onLayout({
      persist: jest.fn(),
      nativeEvent: { layout: { y: 0, height } },
    }),
  );

  for (let opening = 0; opening < 2; opening++) {
    await report('keyboardDidShow', height - keyboard);
    expect(padding()).toBe(keyboard);
    await report('keyboardDidHide', height - systemBars);
    expect(padding()).toBe(0);
  }
});

const Probe = () => <AppText>{useIsInFront() ? 'awake' : 'asleep'}</AppText>;

const emitAppState = (state: AppStateStatus) =>
  settle(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(state)),
  );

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
