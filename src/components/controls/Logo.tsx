import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

export default function Logo({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill={palette.primary}>
      <Circle cx={22} cy={30} r={7} />
      <Path d="M36 30Q56 10 84 30Q56 50 36 30Z" />
      <Circle cx={38} cy={64} r={6} />
      <Path d="M51 64Q65 48 84 64Q65 80 51 64Z" opacity={0.6} />
    </Svg>
  );
}
