// Runs the app on the real picker adapter. Only the library is mocked.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '@/core/date-time/device-date-time-picker';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { relaunchApp, renderApp } from '../support/render-app';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="ios-picker" {...props} />,
    DateTimePickerAndroid: {
      open: jest.fn(),
      dismiss: jest.fn(async () => true),
    },
  };
});

const SAVED_ARRIVAL = new Date('2027-01-09T11:58+09:00');
const SELECTED_ARRIVAL = new Date('2027-01-09T11:55+09:00');

async function openTimePicker() {
  const services = await renderApp({ walks: [buildWalk({ legsDone: 1 })] });
  await relaunchApp({ ...services, dateTimePicker: DeviceDateTimePicker });
  await pressButtons('More', /^Edit times/, 'Arrival time: 11:58');
}

if (Platform.OS === 'ios') {
  const spinWheels = () =>
    fireEvent(
      screen.getByTestId('ios-picker'),
      'valueChange',
      {},
      SELECTED_ARRIVAL
    );

  it('shows the wheels at the value, in Japan time', async () => {
    await openTimePicker();

    expect(screen.getByTestId('ios-picker').props).toMatchObject({
      mode: 'time',
      value: SAVED_ARRIVAL,
      timeZoneName: 'Asia/Tokyo',
    });
  });

  it('applies the selection at Done', async () => {
    await openTimePicker();
    spinWheels();

    await pressButton('Done');

    expect(getButton('Arrival time: 11:55')).toBeOnTheScreen();
  });

  it('does not apply the selection before Done', async () => {
    await openTimePicker();

    spinWheels();

    // The open picker hides the sheet beneath it from accessibility queries.
    expect(
      screen.getByLabelText('Arrival time: 11:58', {
        includeHiddenElements: true,
      })
    ).toBeOnTheScreen();
  });
} else {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens the dialog at the value, in Japan time', async () => {
    await openTimePicker();

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: SAVED_ARRIVAL,
      timeZoneName: 'Asia/Tokyo',
    });
  });

  it('does not reopen the dialog when the form re-renders', async () => {
    await openTimePicker();

    await advanceTime(3);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('applies the selection', async () => {
    await openTimePicker();

    await act(async () =>
      getDialogOptions().onValueChange({}, SELECTED_ARRIVAL)
    );

    expect(getButton('Arrival time: 11:55')).toBeOnTheScreen();
  });

  it('opens again after a dismissal', async () => {
    await openTimePicker();
    await act(async () => getDialogOptions().onDismiss());

    await pressButton('Arrival time: 11:58');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });
}
