import { getWeekdayName } from '@shuttle/domain/format';
import { Pressable, StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { ErrorText, Label, Text } from './text';
import { AMBER, MIN_TARGET, usePalette } from './theme';

type ChipProps = {
  label: string;
  role: 'checkbox' | 'radio' | 'tab';
  isSelected: boolean;
  onPress: () => void;
};

export function Chip({ label, role, isSelected, onPress }: ChipProps) {
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      aria-checked={role === 'tab' ? undefined : isSelected}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        {
          borderColor: palette.outline,
          flexGrow: role === 'radio' ? 0 : 1,
          opacity: pressed ? 0.6 : 1,
        },
        isSelected && { backgroundColor: palette.tile, borderColor: palette.selectedOutline },
      ]}
    >
      <Text
        variant={role === 'radio' ? 'figure' : 'strong'}
        style={{ color: isSelected ? AMBER : palette.muted }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export const WORKING_DAYS = [1, 2, 3, 4, 5];

type WeekdayChipsProps = {
  value: number[];
  onChange: (weekdays: number[]) => void;
  /** Saturday and Sunday are offered only if they are among these. */
  runningDays?: number[];
  error?: string;
};

export function WeekdayChips({ value, onChange, runningDays = [], error }: WeekdayChipsProps) {
  const options = [...WORKING_DAYS, ...runningDays.filter((day) => !WORKING_DAYS.includes(day))];

  function toggleDay(toggledDay: number) {
    onChange(
      options.filter((day) => (day === toggledDay ? !value.includes(day) : value.includes(day))),
    );
  }

  return (
    <Column gap={6}>
      <Label>Days</Label>
      <Row role="group" aria-label="Days" gap={6} wrap>
        {options.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={getWeekdayName(day)}
            isSelected={value.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
  },
});
