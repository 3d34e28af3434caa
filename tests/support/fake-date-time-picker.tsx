import type { DateTimePicker } from '@/core/date-time/date-time-picker';

export const FakeDateTimePicker: DateTimePicker = () => null;
