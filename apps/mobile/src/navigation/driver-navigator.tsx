import { Stack } from 'expo-router';
import { useDriverSync } from '../features/runs/use-driver-sync';

export function DriverNavigator() {
  useDriverSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}
