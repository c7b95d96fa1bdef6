import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  COLUMN_STYLE,
  RADIUS,
  SPACE,
  type ColorName,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { useAnnouncement } from '../useAnnouncement';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';

interface BannerProps {
  icon: AppIconName;
  color: ColorName;
  message: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

/** A message that stays below a screen's header for as long as it applies. */
export default function Banner({
  icon,
  color,
  message,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles(buildStyles);
  useAnnouncement(message);
  return (
    <View style={COLUMN_STYLE}>
      <View style={styles.banner}>
        <ScrollView
          bounces={false}
          style={styles.scrollArea}
          contentContainerStyle={styles.content}
        >
          <AppIcon name={icon} color={color} />
          <AppText variant="preview" style={styles.message}>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    banner: {
      marginHorizontal: SPACE.lg,
      marginVertical: SPACE.xs,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surfaceVariant,
    },
    // A message in large text scrolls, and leaves room for the screen below it.
    scrollArea: { maxHeight: 140 },
    content: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
    message: { flex: 1 },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
  });
