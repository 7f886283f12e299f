import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { ChivoMono_500Medium } from '@expo-google-fonts/chivo-mono/500Medium';
import type { AppPaymentProvider } from '@shuttle/domain/payment-provider';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/query-client';
import { startServerClock } from './api/server-clock';
import { PaymentProviderContext } from './features/payments/provider-context';
import { routeFiles } from './route-files';
import { MAX_APP_WIDTH } from './ui/theme';

/** Holds its state apart from Root, because rendering ExpoRoot again resets every screen. */
function FontLoader({ children }: { children: ReactNode }) {
  const [isLoaded, error] = useFonts({
    Barlow_400Regular,
    Barlow_600SemiBold,
    ChivoMono_500Medium,
  });
  // A browser redraws text when its font arrives; a phone does not.
  return Platform.OS === 'web' || isLoaded || error ? children : null;
}

type Props = { payments?: AppPaymentProvider; children?: ReactNode };

export function Root({ payments, children }: Props) {
  useEffect(() => startServerClock(), []);
  return (
    <PaymentProviderContext value={payments}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <View style={styles.column}>
            <FontLoader>
              <ExpoRoot context={routeFiles} />
            </FontLoader>
          </View>
          <StatusBar style="light" />
          {children}
        </SafeAreaProvider>
      </QueryClientProvider>
    </PaymentProviderContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, alignSelf: 'center' },
});
