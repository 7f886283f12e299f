export { TicketScreen as default } from '../../../features/bookings/ticket-screen';
