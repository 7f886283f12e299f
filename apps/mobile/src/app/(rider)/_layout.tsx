import { Stack } from 'expo-router';

// A link straight to a ticket still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RiderNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
