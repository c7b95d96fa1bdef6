import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppStores } from '../appContext';
import AppIcon from '../controls/AppIcon';
import Touchable from '../controls/Touchable';

interface LinkButtonProps {
  url: string;
  style: StyleProp<ViewStyle>;
}

export default function LinkButton({
  url,
  style,
}: LinkButtonProps): ReactElement {
  const { services, showToast, t } = useAppStores();
  const handlePress = (): void => {
    services.openUrl(url).catch(() => showToast(t('editor.openLinkFailed')));
  };
  return (
    <Touchable
      aria-label={t('editor.openLink')}
      accessibilityHint={url}
      hitSlop={2}
      onPress={handlePress}
      style={style}
    >
      <AppIcon name="link" color="primary" size={20} />
    </Touchable>
  );
}
