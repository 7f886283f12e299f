import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Status, TimeTile, type StatusStyle } from './figures';
import { Column, Row } from './layout';
import { ListRow } from './list-row';
import { Detail, Text } from './text';

type Props = {
  time: string;
  isInactive?: boolean;
  title: string;
  figure?: string | null;
  detail?: string;
  status?: StatusStyle;
  onPress?: () => void;
  children?: ReactNode;
};

/** One line of a departure board: a time, then what happens at it. */
export function TimetableRow({
  time,
  isInactive,
  title,
  figure,
  detail,
  status,
  onPress,
  children,
}: Props) {
  return (
    <ListRow onPress={onPress}>
      <Row fill wrap style={styles.content}>
        <TimeTile time={time} isInactive={isInactive} />
        <Column gap={2} style={styles.text}>
          <Row spread>
            <Text variant={isInactive ? 'body' : 'strong'}>{title}</Text>
            {figure ? (
              <Text variant="figure" tone={isInactive ? 'muted' : 'text'}>
                {figure}
              </Text>
            ) : null}
          </Row>
          {detail ? <Detail>{detail}</Detail> : null}
          {status && <Status {...status} />}
          {children}
        </Column>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', rowGap: 4 },
  // With large text the time widens, and this column wraps below it.
  text: { flexGrow: 1, flexBasis: 190, paddingTop: 3 },
});
