import { router } from 'expo-router';
import { getStage, storedSession } from '../api/session';

const HOME_PATHS = {
  sign_in: '/sign-in',
  name: '/name',
  card: '/add-card',
  rider: '/',
  driver: '/driver',
};

export function getHomePath(): string {
  return HOME_PATHS[getStage(storedSession.get())];
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(getHomePath());
}

/** A tab is returned to; pushing it would stack a second tab bar on the first. */
export function openPath(path: string): void {
  const isTab = ['/trips', '/receipts', '/driver'].includes(path);
  if (isTab && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
