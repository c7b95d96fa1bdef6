import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1. */
  progress: number;
}

/** Lies on the bottom edge of its parent, so that showing it moves no row. */
export default function ProgressBar({
  label,
  progress,
}: ProgressBarProps): ReactElement {
  const styles = useStyles(buildStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      position: 'absolute',
      start: SPACE.xl,
      end: SPACE.xl,
      bottom: 0,
      height: 4,
      flexDirection: 'row',
      borderRadius: 2,
      backgroundColor: palette.primaryContainer,
    },
    indicator: { borderRadius: 2, backgroundColor: palette.primary },
  });
