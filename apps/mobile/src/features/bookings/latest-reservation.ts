import type { Reservation } from '@shuttle/domain/contract/bookings';
import { create } from 'zustand';
import type { ChosenPlace, ReturnPlan } from '../routes/search-draft';

/** The reversed search that books the way home. */
export type ReturnSearch = {
  origin: ChosenPlace;
  destination: ChosenPlace;
  returnPlan: ReturnPlan;
};

/** The reservation whose outcome My Trips reports, until it is dismissed. */
export const useLatestReservation = create<{
  reservation: Reservation | null;
  returnSearch: ReturnSearch | null;
}>(() => ({ reservation: null, returnSearch: null }));
