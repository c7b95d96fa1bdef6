import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../appContext';
import { useOverlays } from '../overlays/overlayContext';

/** Opens the dialog about denied album permission when it mounts. */
export default function PermissionDialog(): null {
  const { t } = useTranslation();
  const { photos, services, showToast } = useAppStores();
  const { showDialog } = useOverlays();

  useEffect(() => {
    const openSettings = (): void => {
      services
        .openSystemSettings()
        .catch(() => showToast(t('common.actionFailed')));
    };
    showDialog({
      title: t('photos.deniedTitle'),
      message: t('photos.deniedMessage'),
      actions: [
        { label: t('common.cancel') },
        { label: t('photos.openSettings'), onPress: openSettings },
      ],
    });
    photos.getState().clearDeniedBullet();
  }, [photos, services, showDialog, showToast, t]);

  return null;
}
