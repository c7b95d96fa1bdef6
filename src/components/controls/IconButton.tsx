import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import AppIcon, { type AppIconName } from './AppIcon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: AppIconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export default function IconButton({
  icon,
  label,
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <AppIcon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
