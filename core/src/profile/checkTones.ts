import type { BankDetails } from '../bank/schemas';
import type { RightToWorkDoc } from '../documents/schemas';
import type { Tone } from '../look/colors';

/** How the agency's check of a document or of bank details stands. */
export type CheckStatus = RightToWorkDoc['status'] | BankDetails['status'];

export const checkTones: Record<CheckStatus, Tone> = {
  pending: 'amber',
  verified: 'green',
  active: 'green',
  rejected: 'red',
  expired: 'red',
};
