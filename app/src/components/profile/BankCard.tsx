import type { BankDetails } from '@rotalight/core/bank/schemas';
import { bankFacts } from '@rotalight/core/profile/facts';
import Clock from 'react-native-feather/icons/Clock';
import CreditCard from 'react-native-feather/icons/CreditCard';
import { useLabels } from '../../hooks/useLabels';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Summary } from '../ui/Summary';
import { CheckPill } from './CheckPill';
import { Facts } from './Facts';
import { ReviewerNote } from './ReviewerNote';

export function BankCard({ account }: { account: BankDetails }) {
  const t = useLabels();
  const { status } = account;
  return (
    <Card>
      <Summary
        leading={<IconTile icon={CreditCard} />}
        title={t(status === 'active' ? 'bank.current' : 'bank.new')}
        aside={<CheckPill status={status} />}
      />
      <Facts facts={bankFacts(account)} />
      {status === 'pending' && (
        <Notice tone="amber" icon={Clock} message={t('bank.pendingNote')} />
      )}
      <ReviewerNote record={account} />
    </Card>
  );
}
