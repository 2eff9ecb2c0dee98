import type { BankDetails } from '../bank/schemas';
import type { Format } from '../format/createFormat';
import type { LabelKey } from '../labels/defaults';
import { addressLines } from './address';
import { dateFieldsOf, textFieldsOf } from './itemKinds';
import type { Profile, ProfileItem } from './schemas';

/** A line of a profile, as the phone and the office both show it. */
export type Fact = { label: LabelKey; value: string | null };

export function personalFacts(profile: Profile, format: Format): Fact[] {
  const { email, phone, dateOfBirth, address, vatNumber } = profile;
  const facts: Fact[] = [
    { label: 'profile.email', value: email },
    { label: 'profile.phone', value: phone },
    {
      label: 'profile.dateOfBirth',
      value: dateOfBirth && format.date(dateOfBirth, 'withYear'),
    },
    {
      label: 'profile.address',
      value: address && addressLines(address).join('\n'),
    },
  ];
  return profile.employmentType === 'subcontractor'
    ? [...facts, { label: 'profile.vatNumber', value: vatNumber }]
    : facts;
}

/** What the worker filled in, besides the title. */
export function itemFacts(item: ProfileItem, format: Format): Fact[] {
  return [
    ...textFieldsOf(item.kind).map(({ name, label }) => ({
      label,
      value: item[name],
    })),
    ...dateFieldsOf(item.kind).map(({ name, label }) => ({
      label,
      value: item[name] && format.date(item[name], 'medium'),
    })),
  ].filter(fact => fact.value);
}

export function bankFacts(account: BankDetails): Fact[] {
  return [
    { label: 'bank.accountName', value: account.accountName },
    { label: 'bank.sortCodeOrRouting', value: account.sortCodeOrRouting },
    { label: 'bank.accountNumber', value: account.accountNumberMasked },
  ];
}
