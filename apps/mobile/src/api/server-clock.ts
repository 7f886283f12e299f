import { create } from 'zustand';
import { createStoredValue } from '../storage/stored-value';

const TICK_INTERVAL_MS = 1000;

// Stored, so that deadlines stay right on a phone with a wrong clock and no connection.
const clockOffsetMs = createStoredValue('clock-offset', 0);

export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs.get();
}

const useTick = create(() => ({ nowMs: getServerTimeMs() }));

function publishTick(): void {
  useTick.setState({ nowMs: getServerTimeMs() });
}

export function recordServerTime(serverTimeMs: number): void {
  const offsetMs = serverTimeMs - Date.now();
  if (Math.abs(offsetMs - clockOffsetMs.get()) < TICK_INTERVAL_MS) return;
  clockOffsetMs.set(offsetMs);
  publishTick();
}

/** Returns a function that stops the ticks. */
export function startServerClock(): () => void {
  publishTick();
  const timer = setInterval(publishTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again only when the primitive derived from the server's time changes. */
export function useServerTime<Derived extends string | number | boolean | null>(
  derive: (nowMs: number) => Derived,
): Derived {
  return useTick(({ nowMs }) => derive(nowMs));
}

export function useHasPassed(instant: string): boolean {
  return useServerTime((nowMs) => nowMs >= Date.parse(instant));
}
