import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import type { DateTimePicker } from '@/core/date-time/date-time-picker';

import { advanceTime, pressButton } from './actions';

export const FakeDateTimePicker: DateTimePicker = (props) => (
  <View testID="date-time-picker" {...props} />
);

async function pickValue(fieldLabel, dateTime) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'select',
    Date.parse(`${dateTime}+09:00`)
  );
  await advanceTime(0);
}

/** Sets a `DateTimeField` to `date`, such as `2027-01-09`. */
export async function pickDate(fieldLabel, date) {
  await pickValue(fieldLabel, `${date}T00:00`);
}

/** Sets a `DateTimeField` to `time` in Japan, such as `10:15`. */
export async function pickTime(fieldLabel, time) {
  await pickValue(fieldLabel, `2000-01-01T${time}`);
}
