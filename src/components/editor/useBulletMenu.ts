import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackNavigation } from '../../navigation/routes';
import { deleteSubtree } from '../../outline/deleteCommands';
import { formatSubtreesAsText } from '../../outline/formatText';
import { toggleCompleted } from '../../outline/stateCommands';
import { countDescendants, getPhotos } from '../../outline/traversal';
import { copyText } from '../../stores/entryActions';
import { useAppStores } from '../appContext';
import { useOverlays } from '../overlays/overlayContext';
import { useEditor } from './editorContext';
import { getBulletLabel } from './labels';

export interface BulletMenu {
  showBulletMenu: (bulletId: string) => void;
  /** Asks first when the bullet has children or photos. */
  deleteBullet: (bulletId: string) => void;
}

export function useBulletMenu(): BulletMenu {
  const stores = useAppStores();
  const editor = useEditor();
  const { showMenu, showDialog } = useOverlays();
  const navigation = useNavigation<StackNavigation>();

  return useMemo(() => {
    const { t } = stores;
    const { outline } = editor;

    function deleteBullet(bulletId: string): void {
      const node = outline.nodesById.get(bulletId);
      const count = node ? countDescendants(node) : 0;
      const runDelete = (): void => editor.runCommand(deleteSubtree, bulletId);
      if (count === 0 && getPhotos(outline, bulletId).length === 0) {
        runDelete();
        return;
      }
      showDialog({
        title: t('editor.deleteTitle'),
        message:
          count > 0
            ? t('editor.deleteChildrenMessage', { count })
            : t('editor.deletePhotosMessage'),
        actions: [
          { label: t('common.cancel') },
          {
            label: t('common.delete'),
            isDestructive: true,
            onPress: runDelete,
          },
        ],
      });
    }

    function showBulletMenu(bulletId: string): void {
      const node = outline.nodesById.get(bulletId);
      if (!node) {
        return;
      }
      const { entryId, completed } = node.bullet;
      editor.inputs.clearFocus();
      showMenu({
        title: getBulletLabel(node.bullet, t),
        items: [
          {
            icon: 'zoom',
            label: t('editor.zoomIn'),
            onPress: () => editor.setView({ zoomedBulletId: bulletId }),
          },
          {
            icon: completed ? 'restore' : 'check',
            label: completed
              ? t('editor.markIncomplete')
              : t('editor.complete'),
            onPress: () => editor.runCommand(toggleCompleted, bulletId),
          },
          {
            icon: 'copy',
            label: t('editor.copy'),
            onPress: () =>
              copyText(stores, formatSubtreesAsText(outline, [node])),
          },
          {
            icon: 'move',
            label: t('editor.moveToEntry'),
            onPress: () =>
              navigation.navigate('MoveBullet', { entryId, bulletId }),
          },
          {
            icon: 'delete',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => deleteBullet(bulletId),
          },
        ],
      });
    }

    return { showBulletMenu, deleteBullet };
  }, [stores, editor, navigation, showMenu, showDialog]);
}
