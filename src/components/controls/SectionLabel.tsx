import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import AppText from './AppText';

export default function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="section"
      color="onSurfaceVariant"
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: SPACE.md,
    marginBottom: SPACE.sm,
    marginHorizontal: SPACE.xs,
  },
});
