import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function everyMinute(onTick) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The start of the present minute. The caller renders again as time passes. */
export const useMinute = () =>
  useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
