export { FirstCardScreen as default } from '../../features/payments/payment-setup-screen';
