import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Detail, Text } from './text';
import { usePalette, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  onDismiss?: () => void;
  children?: ReactNode;
};

/** A full-width message, with its next steps as children. */
export function Banner({
  title,
  detail,
  icon = 'warning',
  tone = 'accent',
  onDismiss,
  children,
}: Props) {
  const palette = usePalette();
  useAnnouncement(title);
  return (
    <Column
      role="status"
      aria-live="polite"
      padded
      gap={8}
      style={[styles.banner, { backgroundColor: palette.raised, borderColor: palette.rule }]}
    >
      <Row gap={8}>
        <Icon name={icon} tone={tone} />
        <Text variant="strong" tone={tone} style={styles.title}>
          {title}
        </Text>
        {onDismiss && (
          <Column style={styles.dismiss}>
            <IconButton icon="close" label={`Dismiss: ${title}`} onPress={onDismiss} />
          </Column>
        )}
      </Row>
      {detail ? <Detail tone="text">{detail}</Detail> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderBottomWidth: 1 },
  title: { flex: 1 },
  dismiss: { margin: -12 },
});
