import Big from 'big.js';

export type Fare = { km: number; price_cents: number };

type StopDistance = { km_from_start: number };

/** Distance and price between two stops, in decimal arithmetic, rounded half up. */
export function calculateFare(
  pickup: StopDistance,
  dropoff: StopDistance,
  rateCentsPerKm: number,
): Fare {
  const km = new Big(dropoff.km_from_start).minus(pickup.km_from_start);
  return {
    km: km.toNumber(),
    price_cents: km.times(rateCentsPerKm).round(0, Big.roundHalfUp).toNumber(),
  };
}
