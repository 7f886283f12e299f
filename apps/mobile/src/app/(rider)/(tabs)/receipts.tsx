export { ReceiptsScreen as default } from '../../../features/payments/receipts-screen';
