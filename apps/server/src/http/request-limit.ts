import { ApiError } from '@shuttle/domain/contract/errors';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** An IPv4 address, or an IPv6 /64, since one subscriber controls a whole /64. */
export function getNetworkKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Protects one process from floods. Limits that servers must share are in accounts/rate-limits.ts. */
export function createRequestLimiter(maxPerMinute: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: maxPerMinute, duration: 60 });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch {
      throw new ApiError(429, 'rate_limited', 'Too many requests. Try again in a minute.');
    }
  };
}
