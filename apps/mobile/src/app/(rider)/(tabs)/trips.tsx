export { MyTripsScreen as default } from '../../../features/bookings/my-trips-screen';
