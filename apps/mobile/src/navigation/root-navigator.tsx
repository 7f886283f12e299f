import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';
import { getStage, storedSession } from '../api/session';
import { SignedInEffects } from '../features/accounts/signed-in-effects';
import { shareLocationFor } from '../features/runs/location-sharing';
import { setBackgroundUploadEnabled } from '../platform/background-upload';
import { useStoredValue } from '../storage/stored-value';

/** When the stage changes, the router opens the first screen that is still allowed. */
export function RootNavigator() {
  const stage = getStage(useStoredValue(storedSession));

  useEffect(() => {
    setBackgroundUploadEnabled(stage === 'driver');
    if (stage !== 'driver') void shareLocationFor(null);
  }, [stage]);

  return (
    <ThemeProvider value={DarkTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage === 'rider'}>
          <Stack.Screen name="(rider)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'driver'}>
          <Stack.Screen name="(driver)/driver" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'sign_in'}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'name'}>
          <Stack.Screen name="(auth)/name" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'card'}>
          <Stack.Screen name="(auth)/add-card" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'rider' || stage === 'driver'}>
          <Stack.Screen name="inbox" />
        </Stack.Protected>
      </Stack>
      {stage !== 'sign_in' && <SignedInEffects />}
    </ThemeProvider>
  );
}
