import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Label } from './text';
import { BOARD, MARGIN, PaletteContext, usePalette } from './theme';

type Props = ViewProps & {
  gap?: number;
  /** Adds the screen's margin on every side. */
  padded?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

export function Column({ gap = 12, padded, fill, style, ...props }: Props) {
  return <View {...props} style={[{ gap }, padded && styles.padded, fill && styles.fill, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

/** The dark panel. Its children take the board's palette in either colour scheme. */
export function Board({ style, ...props }: Props) {
  return (
    <PaletteContext value={BOARD}>
      <Column {...props} style={[styles.board, style]} />
    </PaletteContext>
  );
}

export function Rule() {
  return <View style={{ height: 1, backgroundColor: usePalette().rule }} />;
}

export function SectionHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row
      spread
      style={[
        styles.heading,
        { borderColor: usePalette().rule },
        !!children && styles.headingWithAction,
      ]}
    >
      <Label role="heading" aria-level={2}>
        {title}
      </Label>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { padding: MARGIN },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4 },
  board: { backgroundColor: BOARD.background },
  heading: { paddingHorizontal: MARGIN, paddingTop: 24, paddingBottom: 8, borderBottomWidth: 1 },
  headingWithAction: { paddingTop: 8, paddingBottom: 0 },
});
