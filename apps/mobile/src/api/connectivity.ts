import { create } from 'zustand';

/** Whether the last request got an answer, and whether the live socket is open. */
export const useConnectivity = create(() => ({ isServerReachable: true, isSocketReady: false }));
