import type { Manifest } from '@shuttle/domain/contract/runs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { prepareQrDecoder } from '../../platform/qr-decoder';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon, type IconName } from '../../ui/icon';
import { Board, Column, Row } from '../../ui/layout';
import { Footer } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { BOARD, CHARCOAL } from '../../ui/theme';
import { classifyScan, createRepeatFilter, explainScan, type ScanResult } from './classify-scan';
import { markPassenger } from './driver-actions';

const QrCamera = lazy(async () => {
  await prepareQrDecoder();
  return import('../../platform/qr-camera');
});

/** Each result has its own words, icon and vibration: `pulsesMs` are the times of the pulses. */
const SIGNALS: Record<
  ScanResult['kind'],
  { title: string; icon: IconName; color: string; pulsesMs: number[] }
> = {
  boarded: { title: 'Boarded', icon: 'check', color: BOARD.positive, pulsesMs: [0] },
  already_boarded: {
    title: 'Already on board',
    icon: 'repeat',
    color: BOARD.accent,
    pulsesMs: [0, 150],
  },
  cancelled: {
    title: 'Cancelled ticket',
    icon: 'close',
    color: BOARD.negative,
    pulsesMs: [0, 120, 240, 360],
  },
  other_run: {
    title: 'Not for this run',
    icon: 'calendar',
    color: BOARD.negative,
    pulsesMs: [0, 300, 600],
  },
  not_a_ticket: { title: 'Not a ticket', icon: 'unknown', color: BOARD.muted, pulsesMs: [0, 600] },
};

function signalResult(result: ScanResult): void {
  const { title, pulsesMs } = SIGNALS[result.kind];
  AccessibilityInfo.announceForAccessibility(`${title}. ${result.detail}`);
  for (const delayMs of pulsesMs)
    setTimeout(() => void impactAsync(ImpactFeedbackStyle.Heavy), delayMs);
}

function ResultPanel({ result }: { result: ScanResult }) {
  const { title, icon, color } = SIGNALS[result.kind];
  return (
    <Row role="alert" padded gap={16} style={[styles.result, { backgroundColor: color }]}>
      <Icon name={icon} size={44} color={CHARCOAL} />
      <Column fill gap={0}>
        <Text variant="title" style={styles.resultText}>
          {title}
        </Text>
        <Text variant="strong" style={styles.resultText}>
          {result.detail}
        </Text>
      </Column>
    </Row>
  );
}

export function ScannerSheet({ manifest, onClose }: { manifest: Manifest; onClose: () => void }) {
  const [isNewCode] = useState(createRepeatFilter);
  const [result, setResult] = useState<ScanResult | null>(null);

  async function handleCode(code: string) {
    if (!isNewCode(code)) return;
    const scan = classifyScan(manifest, code);
    if (scan.kind === 'boarded' && scan.bookingId)
      markPassenger(manifest.id, scan.bookingId, 'boarded');
    setResult(scan);
    signalResult(scan);

    const explainedScan = await explainScan(scan);
    setResult((shown) => (shown === scan ? explainedScan : shown));
  }

  return (
    <Sheet isFullHeight title="Scan tickets" onClose={onClose}>
      <Board fill>
        <ErrorBoundary
          fallback={
            <EmptyState
              icon="scan"
              title="The scanner did not load"
              detail="Close this and tick riders on the list."
            />
          }
        >
          <Suspense>
            <QrCamera onCode={handleCode} />
          </Suspense>
        </ErrorBoundary>
      </Board>
      {result ? (
        <ResultPanel result={result} />
      ) : (
        <Row padded style={styles.result}>
          <Text>Point the camera at the code on the rider's ticket.</Text>
        </Row>
      )}
      <Footer>
        <Button variant="primary" label="Done" onPress={onClose} />
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({ result: { minHeight: 96 }, resultText: { color: CHARCOAL } });
