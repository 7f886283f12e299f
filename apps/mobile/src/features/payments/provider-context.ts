import type { AppPaymentProvider } from '@shuttle/domain/payment-provider';
import { createContext } from 'react';

export const PaymentProviderContext = createContext<AppPaymentProvider | undefined>(undefined);
