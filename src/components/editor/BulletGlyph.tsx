import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import AppIcon from '../controls/AppIcon';

interface BulletGlyphProps {
  hasChildren: boolean;
  isCollapsed: boolean;
}

/** A ring, a filled dot for a bullet with children, or a chevron when they are collapsed. */
export default function BulletGlyph({
  hasChildren,
  isCollapsed,
}: BulletGlyphProps): ReactElement {
  const palette = usePalette();
  if (isCollapsed) {
    return (
      <View testID="glyph-chevron">
        <AppIcon name="chevron" color="primary" size={20} />
      </View>
    );
  }
  return (
    <Svg
      testID={hasChildren ? 'glyph-filled' : 'glyph-ring'}
      width={12}
      height={12}
    >
      <Circle
        cx={6}
        cy={6}
        r={3.75}
        strokeWidth={1.5}
        stroke={hasChildren ? palette.primary : palette.outline}
        fill={hasChildren ? palette.primary : 'none'}
      />
    </Svg>
  );
}
