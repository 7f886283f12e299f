import { create } from 'zustand';
import { WORKING_DAYS } from '../../ui/chip';

/** What the rider has typed into Route Request, kept when they leave the screen. */
export const useRequestDraft = create(() => ({
  arrive_by: '09:00',
  weekdays: WORKING_DAYS,
  note: '',
}));
