import type { BankDetails } from '@rotalight/core/bank/schemas';
import { TwoLines } from '../../components/TwoLines';

export function Account({ details }: { details: BankDetails }) {
  return (
    <TwoLines
      main={details.accountName}
      detail={`${details.sortCodeOrRouting} · ${details.accountNumberMasked}`}
    />
  );
}
