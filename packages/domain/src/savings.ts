import Big from 'big.js';

const FARE_SHARE_OF_CAR_COST = 0.67;
const CAR_CO2_KG_PER_KM = 0.12;
const AVOIDED_CO2_SHARE = 0.8;

/** Estimates against driving, from the totals of a rider's completed trips. Rounds once. */
export function calculateSavings(totals: { km: number; price_cents: number }) {
  const carCostCents = new Big(totals.price_cents).div(FARE_SHARE_OF_CAR_COST);
  const co2Kg = new Big(totals.km).times(CAR_CO2_KG_PER_KM).times(AVOIDED_CO2_SHARE);
  return {
    km: totals.km,
    saved_cents: carCostCents.minus(totals.price_cents).round(0, Big.roundHalfUp).toNumber(),
    co2_kg: co2Kg.round(2, Big.roundHalfUp).toNumber(),
  };
}
