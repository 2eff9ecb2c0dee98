import { v5 as uuidV5 } from 'uuid';

/**
 * The phone holds this and never the code, so it can tell a wrong scan offline
 * while nobody can scan from home.
 */
export function hashCheckpointCode(siteId: string, code: string): string {
  return uuidV5(code, siteId);
}
