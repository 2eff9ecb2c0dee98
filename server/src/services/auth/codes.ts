import { createHmac, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@rotalight/core/auth/schemas';
import type { Settings } from '../../config/settings';

export const CODE_LIFETIME_MIN = 10;

export function makeCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** Keyed, because a plain hash of six digits is undone in a moment. */
export function hashCode(settings: Settings, email: string, code: string) {
  return createHmac('sha256', settings.JWT_SECRET)
    .update(`${email} ${code}`)
    .digest();
}
