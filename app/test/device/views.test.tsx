import { describe, expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMap } from '../../src/data/device/GoogleMap';
import { PhoneDateTimePicker } from '../../src/data/device/PhoneDateTimePicker';
import { runOn } from './platform';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Picker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('the map', () => {
  const center = { lat: 13.7, lng: 100.5 };
  const tap = {
    nativeEvent: {
      coordinate: { latitude: 13.8, longitude: 100.6 },
      position: { x: 9, y: 9 },
    },
  };

  it.each(['press', 'poiClick'])(
    "drops the pin on Google's map at a %s",
    event => {
      const onPin = jest.fn();
      render(<GoogleMap center={center} pin={null} onPin={onPin} />);
      fireEvent(screen.UNSAFE_getByProps({ provider: 'google' }), event, tap);
      expect(onPin).toHaveBeenCalledWith({ lat: 13.8, lng: 100.6 });
    },
  );

  it('lets touches through a preview, so that the page scrolls', () => {
    render(<GoogleMap center={center} pin={center} />);
    expect(screen.root).toHaveProp('pointerEvents', 'none');
    expect(screen.UNSAFE_getByType('Marker')).toHaveProp('coordinate', {
      latitude: 13.7,
      longitude: 100.5,
    });
  });
});

describe('the date and time picker', () => {
  // A form's change handler returns a promise.
  const props = {
    label: 'Start',
    language: 'th',
    onPick: jest.fn(async () => {}),
    onClose: jest.fn(),
  } as const;
  const dialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('picks what the wheels show on iOS, on opening and at each turn', () => {
    render(<PhoneDateTimePicker {...props} mode="time" value="09:00" />);
    const wheels = screen.getByLabelText('Start');
    expect(wheels.props.value.getHours()).toBe(9);
    fireEvent(
      wheels,
      'valueChange',
      { nativeEvent: {} },
      new Date(2020, 0, 15, 14, 5),
    );
    screen.unmount();
    expect(props.onPick.mock.calls).toEqual([['09:00'], ['14:05']]);
  });

  it("opens Android's dialog once, however often the form renders", () => {
    runOn('android');
    const picker = () => (
      <PhoneDateTimePicker
        {...props}
        mode="date"
        value="2027-02-01"
        onClose={() => props.onClose()}
      />
    );
    render(picker()).rerender(picker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(dialog().value).toEqual(new Date(2027, 1, 1, 12));

    dialog().onValueChange({ nativeEvent: {} }, new Date(2027, 2, 9, 12));
    expect(props.onPick.mock.calls).toEqual([['2027-03-09']]);
    expect(props.onClose).toHaveBeenCalled();
  });

  it("picks nothing when Android's dialog is dismissed", () => {
    runOn('android');
    render(<PhoneDateTimePicker {...props} mode="time" value="09:00" />);
    dialog().onDismiss();
    expect(props.onPick).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });
});
