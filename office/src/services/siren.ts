const PITCH_HZ = 880;
const BEEPS_A_SECOND = 1;
const VOLUME = 0.1;

// A browser keeps this suspended until somebody clicks or types on the page.
const audio = new AudioContext();
for (const gesture of ['click', 'keydown']) {
  addEventListener(gesture, () => void audio.resume(), { capture: true });
}

export const canSound = () => audio.state === 'running';

export function watchCanSound(listener: () => void) {
  audio.addEventListener('statechange', listener);
  return () => audio.removeEventListener('statechange', listener);
}

/**
 * Beeps until the returned stop is called. A slow wave switches the tone on and
 * off, because a hidden tab's timers are held back.
 */
export function soundSiren() {
  const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
  const pulse = new OscillatorNode(audio, {
    type: 'square',
    frequency: BEEPS_A_SECOND,
  });
  const loudness = new GainNode(audio, { gain: VOLUME });
  pulse.connect(new GainNode(audio, { gain: VOLUME })).connect(loudness.gain);
  tone.connect(loudness).connect(audio.destination);

  const waves = [tone, pulse];
  waves.forEach(wave => wave.start());
  return () => waves.forEach(wave => wave.stop());
}
