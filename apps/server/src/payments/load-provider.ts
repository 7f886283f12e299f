import { pathToFileURL } from 'node:url';
import type { ServerPaymentProvider } from '@shuttle/domain/payment-provider';
import { InputError } from '../cli/input-error';

export async function loadPaymentProvider(modulePath: string): Promise<ServerPaymentProvider> {
  let provider: Partial<ServerPaymentProvider> | undefined;
  try {
    ({ default: provider } = await import(pathToFileURL(modulePath).href));
  } catch (error) {
    throw new InputError(`PAYMENT_PROVIDER_MODULE is invalid: ${(error as Error).message}`);
  }
  if (typeof provider?.charge !== 'function') {
    throw new InputError(
      `PAYMENT_PROVIDER_MODULE is invalid: the default export of ${modulePath} has no charge method.`,
    );
  }
  const { minimumAmount = 0 } = provider;
  if (!Number.isInteger(minimumAmount) || minimumAmount < 0) {
    throw new InputError(
      'PAYMENT_PROVIDER_MODULE is invalid: minimumAmount must be a whole number of minor units.',
    );
  }
  return provider as ServerPaymentProvider;
}
