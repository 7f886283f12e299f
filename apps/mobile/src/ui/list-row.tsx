import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Detail, Text } from './text';
import { AMBER, CHARCOAL, LARGE_TARGET, MARGIN, usePalette, type Tone } from './theme';

type ListRowProps = Omit<PressableProps, 'children' | 'style'> & { children: ReactNode };

/** A ruled row. With `onPress` it is a button. */
export function ListRow({ children, ...props }: ListRowProps) {
  const palette = usePalette();
  const rowStyle = [styles.row, { borderColor: palette.rule }];
  if (!props.onPress) return <View style={rowStyle}>{children}</View>;
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: palette.pressed }]}
    >
      {children}
    </Pressable>
  );
}

type RowText = { title: string; detail?: string | null; tone?: Tone };

function TitleAndDetail({ title, detail, tone }: RowText) {
  return (
    <Column fill gap={0}>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {detail ? <Detail>{detail}</Detail> : null}
    </Column>
  );
}

export function LinkRow({
  icon,
  onPress,
  ...text
}: RowText & { icon: IconName; onPress?: () => void }) {
  return (
    <ListRow onPress={onPress}>
      <Icon name={icon} tone={text.tone ?? 'muted'} />
      <TitleAndDetail {...text} />
      {onPress && <Icon name="next" tone="muted" />}
    </ListRow>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...text
}: RowText & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { outline } = usePalette();
  return (
    <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <TitleAndDetail {...text} />
      <View style={[styles.track, { borderColor: outline }, isOn && styles.trackOn]}>
        <View style={[styles.thumb, { backgroundColor: isOn ? CHARCOAL : outline }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LARGE_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  track: { width: 50, padding: 3, borderWidth: 1 },
  trackOn: { alignItems: 'flex-end', backgroundColor: AMBER, borderColor: AMBER },
  thumb: { width: 20, height: 20 },
});
