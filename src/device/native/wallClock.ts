import type { DatePickerProps } from '../Device';

type Mode = DatePickerProps['mode'];

// The picker works in instants. It is run in UTC, where no clock change skips or repeats a time,
// so that a site's wall clock can be entered whatever the phone's own zone does on that day.

export function instantShowing(wallClock: string, mode: Mode): Date {
  const dateAndTime = {
    date: `${wallClock}T12:00`,
    datetime: wallClock,
    time: `2000-01-01T${wallClock}`,
  };
  return new Date(`${dateAndTime[mode]}:00Z`);
}

export function wallClockOf(instant: Date, mode: Mode): string {
  const iso = instant.toISOString();
  return { date: iso.slice(0, 10), datetime: iso.slice(0, 16), time: iso.slice(11, 16) }[mode];
}
