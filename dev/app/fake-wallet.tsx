import type { AppPaymentProvider, CardAuthorisation } from '@shuttle/domain/payment-provider';
import { formatCard } from '@shuttle/mobile/src/features/payments/format-card';
import { LinkRow } from '@shuttle/mobile/src/ui/list-row';
import { Sheet } from '@shuttle/mobile/src/ui/sheet';
import { create } from 'zustand';
import { CARD_BEHAVIORS, issueTestCard, TEST_CARDS } from '../stand-ins/test-cards';

const usePendingAuthorisation = create<{ resolve?: (card: CardAuthorisation | null) => void }>(
  () => ({}),
);

export const fakeWallet: AppPaymentProvider = {
  authorise: () => new Promise((resolve) => usePendingAuthorisation.setState({ resolve })),
};

export function FakeWalletSheet() {
  const { resolve } = usePendingAuthorisation();
  if (!resolve) return null;

  function closeWallet(card: CardAuthorisation | null) {
    usePendingAuthorisation.setState({ resolve: undefined });
    resolve?.(card);
  }

  return (
    <Sheet title="Test wallet" onClose={() => closeWallet(null)}>
      {CARD_BEHAVIORS.map((behavior) => (
        <LinkRow
          key={behavior}
          icon="card"
          title={formatCard(TEST_CARDS[behavior])}
          detail={TEST_CARDS[behavior].description}
          onPress={() => closeWallet(issueTestCard(behavior))}
        />
      ))}
    </Sheet>
  );
}
