import type { Agency } from '@rotalight/core/agency/schemas';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import type { Address } from '@rotalight/core/profile/address';
import type { User } from '@rotalight/core/staff/user';
import type { Work } from '../pay/unpaidWork';

/** The subcontractor, on whose behalf the agency writes the invoice. */
export type Supplier = User & {
  address: Address | null;
  vatNumber: string | null;
};

export type Invoice = Pick<
  PayRecord,
  'periodStart' | 'periodEnd' | 'gross' | 'vat' | 'net'
> & {
  agency: Agency;
  supplier: Supplier & { address: Address };
  serial: number;
  number: string;
  issuedAt: Date;
  work: Work[];
};
