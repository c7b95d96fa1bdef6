import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const { services, showToast } = useAppStores();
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
