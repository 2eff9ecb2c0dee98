import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/tokens';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={17} fill={colors.primary} />
      <Path d="M19.5 37.5a16.5 16.5 0 0 1 33 0z" fill={colors.sun} />
      <Rect
        x={13.5}
        y={42}
        width={45}
        height={5.5}
        rx={2.75}
        fill={colors.white}
      />
      <Rect
        x={22.5}
        y={52}
        width={27}
        height={5.5}
        rx={2.75}
        fill={colors.primaryLight}
      />
    </Svg>
  );
}
