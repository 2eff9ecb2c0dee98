import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ItemKind } from '@rotalight/core/profile/itemKinds';
import Plus from 'react-native-feather/icons/Plus';
import { ItemCard } from '../../components/profile/ItemCard';
import { itemIcons } from '../../components/profile/itemIcons';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { List } from '../../components/ui/List';
import { useLabels } from '../../hooks/useLabels';
import { useProfile } from '../../hooks/useProfile';

export function ProfileItemsScreen({
  route,
}: StaticScreenProps<{ kind: ItemKind }>) {
  const { kind } = route.params;
  const t = useLabels();
  const navigation = useNavigation();
  const { data: profile, error, refetch } = useProfile();
  const items = profile?.items.filter(item => item.kind === kind);

  return (
    <Screen title={t(`${kind}.section`)}>
      <List
        query={{ data: items, error, refetch }}
        renderItem={item => <ItemCard item={item} />}
        empty={
          <EmptyState
            icon={itemIcons[kind]}
            title={t('profile.noItems')}
            hint={t(`${kind}.hint`)}
          />
        }
      />
      <Footer>
        <Button
          icon={Plus}
          label={t(`${kind}.add`)}
          onPress={() => navigation.navigate('ProfileItemForm', { kind })}
        />
      </Footer>
    </Screen>
  );
}
