import type { Checkpoint, Site } from '@rotalight/core/sites/schemas';
import { toCanvas } from 'qrcode';
import { createPortal } from 'react-dom';
import { showError } from '../../services/messages';
import './codeSheet.css';

function drawCode(canvas: HTMLCanvasElement | null, code: string) {
  // A sign on a wall gets scuffed, so it carries the most error correction.
  if (canvas)
    toCanvas(canvas, code, { width: 220, errorCorrectionLevel: 'H' }).catch(
      showError,
    );
}

type Props = { site: Site; checkpoints: Checkpoint[] };

/** Unseen on screen. While it is mounted, it is all that the page prints. */
export function CodeSheet({ site, checkpoints }: Props) {
  return createPortal(
    <div className="code-sheet">
      {checkpoints.map(({ id, label, code }) => (
        <section key={id}>
          <h2>{label}</h2>
          <canvas ref={canvas => drawCode(canvas, code)} />
          <p>{site.name} · Scan with Rotalight</p>
        </section>
      ))}
    </div>,
    document.body,
  );
}
