import AlertTriangle from 'react-native-feather/icons/AlertTriangle';
import Clock from 'react-native-feather/icons/Clock';
import { useFormat } from '../../hooks/useAgency';
import { useDocuments, useDocumentToRenew } from '../../hooks/useDocuments';
import { useLabels } from '../../hooks/useLabels';
import { Notice } from '../ui/Notice';

export function RenewalNotice() {
  const t = useLabels();
  const format = useFormat();
  const document = useDocumentToRenew();
  const isNewestPending = useDocuments().data?.[0]?.status === 'pending';

  if (!document?.expiresOn) return null;
  if (isNewestPending)
    return (
      <Notice tone="blue" icon={Clock} message={t('document.beingChecked')} />
    );

  const isExpired = document.status === 'expired';
  return (
    <Notice
      tone={isExpired ? 'red' : 'amber'}
      icon={AlertTriangle}
      message={t(
        isExpired ? 'document.expiredWarning' : 'document.expiringWarning',
        {
          date: format.date(document.expiresOn, 'withYear'),
        },
      )}
    />
  );
}
