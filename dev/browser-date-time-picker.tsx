import type { DateTimePicker } from '@/core/date-time/date-time-picker';

export const BrowserDateTimePicker: DateTimePicker = () => null;
