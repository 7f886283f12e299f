export function formatCard(card: { brand: string; last4: string }): string {
  return `${card.brand} •••• ${card.last4}`;
}
