import type { Block, NewBlock } from '@rotalight/core/availability/schemas';
import { useQuery } from '@tanstack/react-query';
import type { BlockTarget } from '../services/schedule/blockForm';
import { shiftKeys } from '../services/shifts/shiftCache';
import { showSaved } from '../services/showSaved';
import { useAccount } from './useAccount';
import { useIsModuleOn } from './useAgency';

const blocksKey = ['availability'];

/** Blocks, and not their occurrences, so that any month can be drawn offline. */
export function useBlocks() {
  const { api } = useAccount();
  return useQuery({
    queryKey: blocksKey,
    queryFn: () => api.getAll<Block>('/availability/blocks'),
    enabled: useIsModuleOn('availability'),
  });
}

function pathTo(block: Block, { date, isOneDay }: BlockTarget): string {
  return `/availability/${block.id}${isOneDay ? `/days/${date}` : ''}`;
}

function withoutTarget(
  blocks: Block[],
  { block, date, isOneDay }: BlockTarget,
) {
  return blocks.flatMap(each => {
    if (each.id !== block?.id) return each;
    return isOneDay
      ? { ...each, skippedDates: [...each.skippedDates, date] }
      : [];
  });
}

export function useBlockChanges() {
  const { api, queryClient } = useAccount();

  /** Shows a change at once, then fetches which shifts it has blocked or freed. */
  function show(target: BlockTarget, saved?: Block) {
    showSaved<Block[]>(
      queryClient,
      blocksKey,
      blocks =>
        blocks &&
        withoutTarget(blocks, target)
          .filter(block => block.id !== saved?.id)
          .concat(saved ?? []),
    );
    void queryClient.invalidateQueries({ queryKey: shiftKeys.all });
  }

  return {
    async save(target: BlockTarget, block: NewBlock) {
      const saved = target.block
        ? await api.put<Block>(pathTo(target.block, target), block)
        : await api.post<Block>('/availability', block);
      show(target, saved);
    },
    async remove(target: Required<BlockTarget>) {
      await api.delete(pathTo(target.block, target));
      show(target);
    },
  };
}
