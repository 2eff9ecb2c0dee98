import CheckCircle from 'react-native-feather/icons/CheckCircle';
import Radio from 'react-native-feather/icons/Radio';
import UploadCloud from 'react-native-feather/icons/UploadCloud';
import { EmergencyCallButton } from '../../components/safety/EmergencyCallButton';
import { SafetyFrame } from '../../components/safety/SafetyFrame';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useLabels } from '../../hooks/useLabels';
import type { HelpProgress } from '../../services/safety/helpProgress';
import { colors, tones } from '../../styles/tokens';

const looks = {
  unsent: { ground: tones.red.ink, icon: UploadCloud },
  received: { ground: colors.primaryDark, icon: Radio },
  acknowledged: { ground: tones.green.ink, icon: CheckCircle },
};

type Props = { progress: HelpProgress; onClose: () => void };

export function HelpScreen({ progress, onClose }: Props) {
  const t = useLabels();
  return (
    <SafetyFrame
      {...looks[progress]}
      title={t(`help.${progress}`)}
      onBack={onClose}
      buttons={
        <>
          <EmergencyCallButton look="white" />
          <Button
            look="plainWhite"
            label={t('action.close')}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color={colors.white} isCentred>
        {t(`help.${progress}Hint`)}
      </Text>
    </SafetyFrame>
  );
}
