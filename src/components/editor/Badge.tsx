import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type ColorName } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import AppText from '../controls/AppText';

interface BadgeProps {
  text: string;
  backgroundColor?: ColorName;
}

export default function Badge({
  text,
  backgroundColor = 'surfaceVariant',
}: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[backgroundColor] }]}>
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
});
