export { MoveTripScreen as default } from '../../../features/commute/move-trip-screen';
