import { ActivityIndicator, StyleSheet } from 'react-native';
import { useConnectivity } from '../api/connectivity';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { AMBER, CHARCOAL, MARGIN, usePalette } from './theme';

export type QueryState = { data: unknown; error: Error | null; refetch: () => unknown };

/** What a query shows before it has data: progress, or the failure and a retry. */
export function QueryFallback({ query }: { query: QueryState }) {
  const { accent } = usePalette();
  if (!query.error)
    return (
      <ActivityIndicator aria-label="Loading" size="large" color={accent} style={styles.spinner} />
    );
  return (
    <EmptyState icon="offline" title="We couldn't load this" detail={query.error.message}>
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

export function SavedDataBanner({ query }: { query: QueryState }) {
  const isReachable = useConnectivity((state) => state.isServerReachable);
  if (query.data === undefined || (isReachable && !query.error)) return null;
  return (
    <Row role="status" aria-live="polite" gap={8} style={styles.banner}>
      <Icon name="offline" size={16} color={CHARCOAL} />
      <Text variant="detail" style={styles.bannerText}>
        Showing saved data
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 40 },
  banner: { paddingHorizontal: MARGIN, paddingVertical: 6, backgroundColor: AMBER },
  bannerText: { color: CHARCOAL },
});
