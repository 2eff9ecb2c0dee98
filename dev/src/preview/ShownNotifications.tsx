import { useSyncExternalStore } from 'react';
import type { PreviewControls } from '../standIns/previewDevice';

export function ShownNotifications({
  controls,
}: {
  controls: PreviewControls;
}) {
  const shown = useSyncExternalStore(
    controls.watchShownNotifications,
    controls.getShownNotifications,
  );
  return (
    <section>
      <h2>Notifications</h2>
      {shown.length === 0 && <p>The phone’s notifications show here.</p>}
      {shown.map(({ id, title, body }) => (
        <article key={id}>
          <button onClick={() => controls.tapNotification(id)}>{title}</button>
          <small>{body}</small>
        </article>
      ))}
    </section>
  );
}
