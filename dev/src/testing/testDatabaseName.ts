import { randomBytes } from 'node:crypto';

export function nameTestDatabase(): string {
  return `rotalight_test_${randomBytes(6).toString('hex')}`;
}
