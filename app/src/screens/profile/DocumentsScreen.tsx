import { useNavigation } from '@react-navigation/native';
import FileText from 'react-native-feather/icons/FileText';
import Plus from 'react-native-feather/icons/Plus';
import { DocumentCard } from '../../components/profile/DocumentCard';
import { RenewalNotice } from '../../components/profile/RenewalNotice';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { List } from '../../components/ui/List';
import { useDocuments, useDocumentToRenew } from '../../hooks/useDocuments';
import { useLabels } from '../../hooks/useLabels';

export function DocumentsScreen() {
  const t = useLabels();
  const navigation = useNavigation();
  const query = useDocuments();
  const toRenew = useDocumentToRenew();

  return (
    <Screen title={t('rightToWork')}>
      <List
        query={query}
        header={toRenew && <RenewalNotice />}
        renderItem={document => <DocumentCard document={document} />}
        empty={
          <EmptyState
            icon={FileText}
            title={t('document.none')}
            hint={t('document.noneHint')}
          />
        }
      />
      <Footer>
        <Button
          icon={Plus}
          label={t('document.add')}
          onPress={() => navigation.navigate('DocumentForm')}
        />
      </Footer>
    </Screen>
  );
}
