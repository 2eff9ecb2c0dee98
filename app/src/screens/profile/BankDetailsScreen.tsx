import { useNavigation } from '@react-navigation/native';
import CreditCard from 'react-native-feather/icons/CreditCard';
import Edit2 from 'react-native-feather/icons/Edit2';
import Plus from 'react-native-feather/icons/Plus';
import { BankCard } from '../../components/profile/BankCard';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { useBankAccounts } from '../../hooks/useBank';
import { useLabels } from '../../hooks/useLabels';

export function BankDetailsScreen() {
  const t = useLabels();
  const navigation = useNavigation();
  const query = useBankAccounts();

  return (
    <Screen title={t('bankDetails')}>
      <Loaded query={query}>
        {({ active, change }) => (
          <>
            <Scroll onRefresh={query.refetch}>
              {change && <BankCard account={change} />}
              {active && <BankCard account={active} />}
              {!active && !change && (
                <EmptyState
                  icon={CreditCard}
                  title={t('bank.none')}
                  hint={t('bank.noneHint')}
                />
              )}
            </Scroll>
            <Footer>
              <Button
                icon={active || change ? Edit2 : Plus}
                label={t(active || change ? 'bank.change' : 'bank.add')}
                onPress={() => navigation.navigate('BankForm')}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
