import type { Device } from '@rotalight/app/device/types';
import { useState } from 'react';
import type { PreviewControls } from '../standIns/previewDevice';
import { Logins } from './Logins';
import { Mails } from './Mails';
import { OnShift } from './OnShift';
import { ShownNotifications } from './ShownNotifications';
import { Surroundings } from './Surroundings';

/** The world outside the phone. On a narrow window it hides behind a handle. */
export function Panel({
  device,
  controls,
}: {
  device: Device;
  controls: PreviewControls;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="handle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Dev tools
      </button>
      <aside>
        <Logins keychain={device.keychain} />
        <Mails />
        <Surroundings controls={controls} />
        <OnShift controls={controls} />
        <ShownNotifications controls={controls} />
      </aside>
    </>
  );
}
