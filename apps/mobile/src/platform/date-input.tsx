import { formatDate } from '@shuttle/domain/format';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { MIN_TARGET, usePalette } from '../ui/theme';
import type { DateInputProps } from './types';

export function DateInput({ label, value, minDate, onChange }: DateInputProps) {
  const { accent } = usePalette();
  // The picker works in UTC, so the phone's own time zone cannot shift the date.
  const picker = {
    mode: 'date' as const,
    timeZoneName: 'UTC',
    value: new Date(`${value}T12:00:00Z`),
    minimumDate: new Date(`${minDate}T00:00:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(0, 10)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={accent}
        style={styles.compactPicker}
      />
    );
  }
  return (
    <Button
      icon="calendar"
      label={formatDate(value)}
      accessibleLabel={`${label}: ${formatDate(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start', minHeight: MIN_TARGET },
});
