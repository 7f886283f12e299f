import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Label, Text } from './text';
import { AMBER, usePalette, type Tone } from './theme';

/** A time in a row: amber on a dark tile in both colour schemes. */
export function TimeTile({ time, isInactive }: { time: string; isInactive?: boolean }) {
  const palette = usePalette();
  return (
    <View
      style={[styles.timeTile, { backgroundColor: isInactive ? palette.pressed : palette.tile }]}
    >
      <Text variant="figure" style={{ color: isInactive ? palette.muted : AMBER }}>
        {time}
      </Text>
    </View>
  );
}

/** A screen's main figure, with each digit on a split-flap tile. */
export function FlapFigure({ value, unit }: { value: string; unit?: string }) {
  const palette = usePalette();
  return (
    <Row accessible role="img" aria-label={unit ? `${value} ${unit}` : value} gap={3} wrap>
      {value.split('').map((character, index) => (
        <View
          key={index}
          style={character !== ':' && [styles.flap, { backgroundColor: palette.tile }]}
        >
          {character !== ':' && (
            <View style={[styles.hinge, { backgroundColor: palette.background }]} />
          )}
          <Text
            variant="flap"
            tone="accent"
            maxFontSizeMultiplier={1.4}
            style={character === ':' && styles.colon}
          >
            {character}
          </Text>
        </View>
      ))}
      {unit ? (
        <Text variant="largeFigure" tone="accent" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}

export type StatusStyle = { label: string; tone: Tone };

export function Status({ label, tone }: StatusStyle) {
  return (
    <Row gap={6}>
      <View style={[styles.indicator, { backgroundColor: usePalette()[tone] }]} />
      <Label tone={tone}>{label}</Label>
    </Row>
  );
}

export function LabelledFigure({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible gap={2} style={styles.labelledFigure}>
      <Label>{label}</Label>
      <Text variant="largeFigure">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  timeTile: { paddingHorizontal: 6, paddingVertical: 4 },
  flap: { paddingHorizontal: 5 },
  colon: { marginHorizontal: -8, maxWidth: undefined },
  hinge: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1.5 },
  unit: { alignSelf: 'flex-end', marginLeft: 6, marginBottom: 6 },
  indicator: { width: 8, height: 8 },
  labelledFigure: { maxWidth: '100%' },
});
