export type CardAuthorisation = { token: string; brand: string; last4: string };

export type ChargeOptions = { currency: string; idempotencyKey: string };

export type ChargeResult = { status: 'succeeded' | 'failed'; reference: string };

/** A deployment's adapter to its payment processor. See docs/payments.md. */
export type PaymentProvider = {
  /** Shows the wallet. Resolves to null if the rider dismisses it. */
  authorise: () => Promise<CardAuthorisation | null>;
  /**
   * Debits `amount` minor units. Resolves to `failed` only for a definite refusal, and rejects if
   * the outcome is unknown. A repeated `idempotencyKey` must return the first result.
   */
  charge: (token: string, amount: number, options: ChargeOptions) => Promise<ChargeResult>;
  /** A charge below this many minor units is written off without calling `charge`. */
  minimumAmount?: number;
};

/** The half that runs in the app. */
export type AppPaymentProvider = Pick<PaymentProvider, 'authorise'>;

/** The half that runs on the server and holds the processor's secret key. */
export type ServerPaymentProvider = Omit<PaymentProvider, 'authorise'>;
