import { calculateFare } from '@shuttle/domain/price';

/** The columns from which `priceRow` calculates a fare. */
export type FareBasis = { pickup_km: number; dropoff_km: number; rate_cents_per_km: number };

export function priceRow<Row extends FareBasis>(row: Row) {
  const pickup = { km_from_start: row.pickup_km };
  const dropoff = { km_from_start: row.dropoff_km };
  return { ...row, ...calculateFare(pickup, dropoff, row.rate_cents_per_km) };
}
