export { RootNavigator as default } from '../navigation/root-navigator';
export { CrashScreen as ErrorBoundary } from '../navigation/crash-screen';
