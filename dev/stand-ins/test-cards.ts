import type { CardAuthorisation } from '@shuttle/domain/payment-provider';

/** The fake wallet's cards. The key is part of each token, and tells the fake processor what to do. */
export const TEST_CARDS = {
  approve: { brand: 'Visa', last4: '4242', description: 'Always approved' },
  refuse: { brand: 'Mastercard', last4: '0002', description: 'Always declined' },
  lose_reply: { brand: 'Visa', last4: '0119', description: 'Debited, but the first reply is lost' },
  timeout: { brand: 'Amex', last4: '0408', description: 'Always times out' },
};
export type CardBehavior = keyof typeof TEST_CARDS;
export const CARD_BEHAVIORS = Object.keys(TEST_CARDS) as CardBehavior[];

const TOKEN_PREFIX = 'tok_test_';

export function issueTestCard(behavior: CardBehavior = 'approve'): CardAuthorisation {
  const { brand, last4 } = TEST_CARDS[behavior];
  return {
    token: `${TOKEN_PREFIX}${behavior}_${Math.random().toString(36).slice(2)}`,
    brand,
    last4,
  };
}

export function getCardBehavior(token: string): CardBehavior {
  if (!token.startsWith(TOKEN_PREFIX)) return 'refuse';
  return CARD_BEHAVIORS.find((behavior) => token.startsWith(TOKEN_PREFIX + behavior)) ?? 'approve';
}
