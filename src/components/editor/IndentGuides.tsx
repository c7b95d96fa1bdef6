import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { GLYPH_SIZE, INDENT_WIDTH, ROW_MARGIN } from './rowMetrics';

const GUIDE_WIDTH = 1;

/** One vertical line behind the row for each ancestor, centred under that ancestor's glyph. */
export default function IndentGuides({
  depth,
}: {
  depth: number;
}): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={[StyleSheet.absoluteFill, styles.guides]}>
      {Array.from({ length: depth }, (_, level) => (
        <View key={level} style={styles.guide} />
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    guides: {
      flexDirection: 'row',
      gap: INDENT_WIDTH - GUIDE_WIDTH,
      paddingHorizontal: ROW_MARGIN + (GLYPH_SIZE - GUIDE_WIDTH) / 2,
      pointerEvents: 'none',
    },
    guide: { width: GUIDE_WIDTH, backgroundColor: palette.outlineVariant },
  });
