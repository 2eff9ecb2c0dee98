import { useEffect, useState } from 'react';
import { sites } from '../seed/sites';
import type { PreviewControls } from '../standIns/previewDevice';
import { AIRPLANE_COOKIE } from './airplane';

const { lat, lng, name: siteName } = sites.depot;

const positions = [
  {
    label: `On site (${siteName})`,
    fix: { lat: lat + 0.00036, lng, accuracyM: 12 },
  },
  { label: '2 km away', fix: { lat: lat + 0.018, lng, accuracyM: 12 } },
  { label: 'Denied', fix: 'denied' },
] as const;

export function Surroundings({ controls }: { controls: PreviewControls }) {
  const [position, setPosition] = useState<(typeof positions)[number]>(
    positions[0],
  );
  const [isAirplane, setIsAirplane] = useState(
    document.cookie.includes(AIRPLANE_COOKIE),
  );

  useEffect(() => controls.setPosition(position.fix), [controls, position]);
  useEffect(() => {
    document.cookie = `${AIRPLANE_COOKIE}; path=/${isAirplane ? '' : '; max-age=0'}`;
    controls.setOnline(!isAirplane);
  }, [controls, isAirplane]);

  return (
    <section>
      <h2>Position</h2>
      {positions.map(each => (
        <label key={each.label}>
          <input
            type="radio"
            checked={each === position}
            onChange={() => setPosition(each)}
          />
          {each.label}
        </label>
      ))}
      <h2>Signal</h2>
      <label>
        <input
          type="checkbox"
          checked={isAirplane}
          onChange={() => setIsAirplane(!isAirplane)}
        />
        Airplane mode
      </label>
    </section>
  );
}
