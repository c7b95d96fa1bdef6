import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import SectionLabel from './SectionLabel';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A labelled card of rows. */
export default function Section({
  title,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <>
      <SectionLabel text={title} />
      <View style={styles.card}>{children}</View>
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
      overflow: 'hidden',
    },
  });
