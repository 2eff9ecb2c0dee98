import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import CreditCard from 'react-native-feather/icons/CreditCard';
import FileText from 'react-native-feather/icons/FileText';
import Key from 'react-native-feather/icons/Key';
import { useBankAccounts } from '../../hooks/useBank';
import { useDocuments } from '../../hooks/useDocuments';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { CheckPill } from './CheckPill';
import { SectionRow } from './SectionRow';

function Standing({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Row gap="sm" wraps>
      <Text variant="small" color={colors.muted}>
        {name}
      </Text>
      {children}
    </Row>
  );
}

export function AccountSections() {
  const t = useLabels();
  const navigation = useNavigation();
  const document = useDocuments().data?.[0];
  const accounts = useBankAccounts().data;
  const account = accounts?.change ?? accounts?.active;

  return (
    <Card title={t('profile.account')}>
      <SectionRow
        icon={FileText}
        title={t('rightToWork')}
        detail={document ? undefined : t('profile.noItems')}
        onPress={() => navigation.navigate('Documents')}
      >
        {document && (
          <Standing name={t(`documentType.${document.docType}`)}>
            <CheckPill status={document.status} />
          </Standing>
        )}
      </SectionRow>
      <SectionRow
        icon={CreditCard}
        title={t('bankDetails')}
        detail={account ? undefined : t('profile.noItems')}
        onPress={() => navigation.navigate('BankDetails')}
      >
        {account && (
          <Standing name={account.accountNumberMasked}>
            <CheckPill status={account.status} />
          </Standing>
        )}
      </SectionRow>
      <SectionRow
        icon={Key}
        title={t('passkey.title')}
        detail={t('passkey.summary')}
        onPress={() => navigation.navigate('Passkeys')}
      />
    </Card>
  );
}
