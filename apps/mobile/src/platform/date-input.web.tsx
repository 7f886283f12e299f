import type { CSSProperties } from 'react';
import { useInputStyle } from '../ui/text-field';
import { TYPE } from '../ui/theme';
import type { DateInputProps } from './types';

export function DateInput({ label, value, minDate, onChange }: DateInputProps) {
  const style: CSSProperties = {
    ...(TYPE.body as CSSProperties),
    ...useInputStyle(),
    boxSizing: 'border-box',
    maxWidth: '100%',
    borderStyle: 'solid',
    borderRadius: 0,
    colorScheme: 'light dark',
  };
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={minDate}
      max="2999-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
