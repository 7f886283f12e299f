export { CommuteScreen as default } from '../../features/commute/commute-screen';
