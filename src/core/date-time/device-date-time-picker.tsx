import type { DateTimePicker } from './date-time-picker';

export const DeviceDateTimePicker: DateTimePicker = () => null;
