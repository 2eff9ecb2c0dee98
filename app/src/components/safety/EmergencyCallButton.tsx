import { telUrl } from '@rotalight/core/safety/telUrl';
import Phone from 'react-native-feather/icons/Phone';
import { useAgency } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { Button } from '../ui/Button';

/** Mobile networks put this through to the local emergency services. */
const EMERGENCY_SERVICES = '112';

export function EmergencyCallButton({
  look,
}: {
  look: 'white' | 'plainWhite';
}) {
  const t = useLabels();
  const { system } = useDevice();
  const { emergencyNumber } = useAgency().config;
  return (
    <Button
      look={look}
      icon={Phone}
      label={t(emergencyNumber ? 'help.call' : 'help.callServices')}
      onPress={() =>
        system.openUrl(telUrl(emergencyNumber ?? EMERGENCY_SERVICES))
      }
    />
  );
}
