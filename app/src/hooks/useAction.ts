import { useRef, useState } from 'react';
import { isBug, labelOfError } from '../services/problem';
import { showToast } from '../utils/showToast';
import { useLabels } from './useLabels';
import { useDevice } from './useServices';

export type Action = () => unknown;

/** Runs what a tap asks for: once at a time, and with any failure shown. */
export function useAction(action: Action) {
  const t = useLabels();
  const { crashReporter } = useDevice();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let in a second tap that lands before the next render.
  const isRunning = useRef(false);

  async function runOnce() {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      setIsBusy(true);
      await result;
    } catch (error) {
      if (isBug(error)) crashReporter.report(error);
      showToast('error', t(labelOfError(error)));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, run: () => void runOnce() };
}
