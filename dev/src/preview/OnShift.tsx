import type { CheckpointCode } from '../safetyTools';
import type { PreviewControls } from '../standIns/previewDevice';
import { usePolled } from './usePolled';

const wrongCode = { label: 'A wrong code', code: 'not-a-checkpoint' };

export function OnShift({ controls }: { controls: PreviewControls }) {
  const codes = usePolled<CheckpointCode>('/dev/checkpoints');
  return (
    <section>
      <h2>On a lone shift</h2>
      <button onClick={() => void fetch('/dev/check-due', { method: 'POST' })}>
        Make a check fall due now
      </button>
      <h2>Hold up to the scanner</h2>
      <p>
        {[...codes, wrongCode].map(({ label, code }) => (
          <button key={code} onClick={() => controls.scan(code)}>
            {label}
          </button>
        ))}
      </p>
    </section>
  );
}
