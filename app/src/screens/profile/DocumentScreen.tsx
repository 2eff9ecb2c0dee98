import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Plus from 'react-native-feather/icons/Plus';
import { DocumentCard } from '../../components/profile/DocumentCard';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { useDocuments } from '../../hooks/useDocuments';
import { useLabels } from '../../hooks/useLabels';

export function DocumentScreen({
  route,
}: StaticScreenProps<{ documentId: string }>) {
  const t = useLabels();
  const navigation = useNavigation();
  const { data, error, refetch } = useDocuments();
  const found = data?.find(({ id }) => id === route.params.documentId);

  return (
    <Screen title={t('rightToWork')}>
      <Scroll onRefresh={refetch}>
        <Loaded query={{ data: found, error, refetch }}>
          {document => <DocumentCard document={document} />}
        </Loaded>
      </Scroll>
      {found?.status === 'rejected' && (
        <Footer>
          <Button
            icon={Plus}
            label={t('document.add')}
            onPress={() =>
              navigation.dispatch(StackActions.replace('DocumentForm'))
            }
          />
        </Footer>
      )}
    </Screen>
  );
}
