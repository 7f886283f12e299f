import type { DateRange } from '@shuttle/domain/contract/commute';
import { StyleSheet } from 'react-native';
import { DateInput } from '../platform/date-input';
import { Column, Row } from './layout';
import { ErrorText, Label } from './text';

type Props = {
  value: DateRange;
  onChange: (range: DateRange) => void;
  minDate: string;
  error?: string;
};

export function DateRangeFields({
  value: { start_date, end_date },
  onChange,
  minDate,
  error,
}: Props) {
  return (
    <Column gap={6}>
      <Row wrap>
        <Column gap={6} style={styles.field}>
          <Label>Start date</Label>
          <DateInput
            label="Start date"
            value={start_date}
            minDate={minDate}
            onChange={(date) =>
              onChange({ start_date: date, end_date: date > end_date ? date : end_date })
            }
          />
        </Column>
        <Column gap={6} style={styles.field}>
          <Label>End date</Label>
          <DateInput
            label="End date"
            value={end_date}
            minDate={start_date}
            onChange={(date) => onChange({ start_date, end_date: date })}
          />
        </Column>
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, maxWidth: '100%' } });
