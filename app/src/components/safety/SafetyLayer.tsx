import { useState, type ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { SafetyContext } from '../../hooks/useSafety';
import { useDevice } from '../../hooks/useServices';
import { useWelfare } from '../../hooks/useWelfare';
import { useWelfareAlarms } from '../../hooks/useWelfareAlarms';
import { HelpScreen } from '../../screens/safety/HelpScreen';
import { WelfareCheckScreen } from '../../screens/safety/WelfareCheckScreen';
import { callForHelp, type HelpOccasion } from '../../services/safety/answers';
import { Column } from '../ui/layout';

/**
 * Lays the safety screens over the app. They are outside its navigation, so no
 * dialog can cover them and no other screen's crash can take them down.
 */
export function SafetyLayer({ children }: { children: ReactNode }) {
  const account = useAccount();
  const device = useDevice();
  const welfare = useWelfare();
  const [isHelpOpen, setIsHelpOpen] = useState(welfare.help === 'unsent');
  useWelfareAlarms(welfare.unanswered);

  const showHelp = () => setIsHelpOpen(true);
  async function askForHelp(occasion: HelpOccasion) {
    await callForHelp(account, device, occasion);
    showHelp();
  }

  function chooseScreen() {
    const help = isHelpOpen && welfare.help;
    const check = welfare.due.at(-1);
    // Somebody who is waiting for help is not asked whether they are OK.
    if (check && (!help || help === 'acknowledged'))
      return <WelfareCheckScreen check={check} />;
    return (
      help && (
        <HelpScreen progress={help} onClose={() => setIsHelpOpen(false)} />
      )
    );
  }
  const screen = chooseScreen();

  return (
    <SafetyContext value={{ ...welfare, askForHelp, showHelp }}>
      <Column fills collapsable={false} aria-hidden={Boolean(screen)}>
        {children}
      </Column>
      {screen}
    </SafetyContext>
  );
}
