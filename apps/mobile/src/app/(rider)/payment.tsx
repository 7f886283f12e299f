export { PaymentSetupScreen as default } from '../../features/payments/payment-setup-screen';
