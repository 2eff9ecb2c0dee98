import type { BlockTerms } from '@rotalight/core/availability/schemas';
import type { UseFormReturn } from 'react-hook-form';
import type { BlockChoices } from '../../services/schedule/blockForm';

export type BlockForm = UseFormReturn<BlockChoices, unknown, BlockTerms>;
