export { DriverNavigator as default } from '../../../navigation/driver-navigator';

// A link straight to a run still has Driver Runs to go back to.
export const unstable_settings = { anchor: 'index' };
