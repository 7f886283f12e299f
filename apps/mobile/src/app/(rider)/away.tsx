export { AwayScreen as default } from '../../features/commute/away-screen';
