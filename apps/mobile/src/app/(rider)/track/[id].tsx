export { LiveTrackingScreen as default } from '../../../features/tracking/live-tracking-screen';
