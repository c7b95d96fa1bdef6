import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

export interface ListRowProps {
  icon: AppIconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** When absent, the row only informs. */
  onPress?: () => void;
}

/** A row of a menu or of a Settings section. */
export default function ListRow({
  icon,
  label,
  detail,
  isDestructive = false,
  isBusy = false,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      <AppIcon
        name={icon}
        color={isDestructive ? 'error' : 'onSurfaceVariant'}
      />
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'error' : 'onSurface'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator color={palette.primary} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
});
