import { App } from '@rotalight/app/App';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { createPreviewDevice } from '../standIns/previewDevice';
import { Panel } from './Panel';

// The bottom sheet calls this, and react-native-web knows it by an older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const { device, controls } = createPreviewDevice();

createRoot(document.querySelector('#root') as Element).render(
  <>
    <main>
      <App device={device} apiUrl={location.origin} />
    </main>
    <Panel device={device} controls={controls} />
  </>,
);
