import { useNavigation } from '@react-navigation/native';
import FileText from 'react-native-feather/icons/FileText';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useDocumentToRenew } from '../../hooks/useDocuments';
import { useLabels } from '../../hooks/useLabels';
import { StatTile } from '../ui/StatTile';

export function ExpiringDocumentsTile() {
  const t = useLabels();
  const navigation = useNavigation();
  const isOn = useIsModuleOn('profile');
  const document = useDocumentToRenew();
  if (!isOn || !document) return null;

  const isExpired = document.status === 'expired';
  return (
    <StatTile
      icon={FileText}
      tone="red"
      count={1}
      label={t(isExpired ? 'document.expiredTile' : 'document.expiringTile')}
      onPress={() => navigation.navigate('Documents')}
    />
  );
}
