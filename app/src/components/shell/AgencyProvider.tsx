import type { Agency } from '@rotalight/core/agency/schemas';
import { createFormat } from '@rotalight/core/format/createFormat';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { AgencyContext } from '../../hooks/useAgency';
import { useDevice } from '../../hooks/useServices';
import { agencyQuery } from '../../services/agency';
import { Loaded } from '../ui/Loaded';
import { LabelsProvider } from './LabelsProvider';

function WithAgency({
  agency,
  children,
}: {
  agency: Agency;
  children: ReactNode;
}) {
  const phoneZone = useDevice().system.timeZone();
  const value = useMemo(
    () => ({ agency, format: createFormat(agency, phoneZone) }),
    [agency, phoneZone],
  );
  return (
    <AgencyContext value={value}>
      <LabelsProvider agencyLabels={agency.config.labels}>
        {children}
      </LabelsProvider>
    </AgencyContext>
  );
}

/** Only the very first launch waits here: later ones have the config cached. */
export function AgencyProvider({ children }: { children: ReactNode }) {
  const query = useQuery(agencyQuery(useAccount().api));
  return (
    <View style={styles.centred}>
      <Loaded query={query}>
        {agency => <WithAgency agency={agency}>{children}</WithAgency>}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, justifyContent: 'center' },
});
