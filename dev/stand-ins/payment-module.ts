// A PAYMENT_PROVIDER_MODULE for the contract test and for trying the production server.
import { FakeProcessor } from './fake-processor';

export default new FakeProcessor();
