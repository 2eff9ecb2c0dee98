import { randomBytes } from 'node:crypto';
import type { NewCheckpoint } from '@rotalight/core/sites/schemas';
import type { CallerContext } from '../../context';
import { brokenRule } from '../refusals';
import { listCheckpoints } from './listCheckpoints';
import { insertCheckpoint } from './queries';

/** Every shift on a phone carries its site's checkpoints. */
const MOST_CHECKPOINTS = 50;

export async function addCheckpoint(
  context: CallerContext,
  siteId: string,
  checkpoint: NewCheckpoint,
) {
  const { items } = await listCheckpoints(context, siteId);
  if (items.length >= MOST_CHECKPOINTS) {
    throw brokenRule(
      'too_many_checkpoints',
      `A site has ${MOST_CHECKPOINTS} checkpoints at most.`,
    );
  }
  // Long enough that the hash on a phone can't be worked back to it.
  const code = randomBytes(16).toString('base64url');
  return insertCheckpoint(context.db, { ...checkpoint, siteId, code });
}
