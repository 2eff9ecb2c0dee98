import type Home from 'react-native-feather/icons/Home';
import { colors, size as sizes } from '../../styles/tokens';

/** Any Feather icon. Import each from its own file, to keep the bundle small. */
export type Icon = typeof Home;

type Props = { icon: Icon; color?: string; size?: number };

export function Glyph({
  icon: Drawing,
  color = colors.primary,
  size = sizes.icon,
}: Props) {
  return (
    <Drawing
      color={color}
      width={size}
      height={size}
      style={{ minWidth: size }}
      aria-hidden
    />
  );
}
