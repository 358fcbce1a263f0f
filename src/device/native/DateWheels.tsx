import type { ReactElement } from 'react';
import type { DatePickerProps } from '../Device';

import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

import { instantShowing, wallClockOf } from './wallClock';

export function DateWheels({ dark, label, mode, onChange, value }: DatePickerProps): ReactElement {
  return (
    <DatePicker
      accessibilityLabel={label}
      date={instantShowing(value, mode)}
      mode={mode}
      onDateChange={(instant) => onChange(wallClockOf(instant, mode))}
      style={styles.wheels}
      theme={dark ? 'dark' : 'light'}
      timeZoneOffsetInMinutes={0}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
