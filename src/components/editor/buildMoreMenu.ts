import {
  collapseAll,
  expandAll,
  markAllIncomplete,
} from '../../outline/stateCommands';
import type { Edit, Outline } from '../../outline/types';
import type { AppStores } from '../../stores/appStores';
import { setHidesCompleted } from '../../stores/editor/editorActions';
import type { Editor } from '../../stores/editor/openEditors';
import type { LineFormat } from '../../formats/types';
import type { AppIconName } from '../controls/AppIcon';
import type { Menu, MenuItem } from '../overlays/overlayContext';
import { getTitleLabel } from './labels';

const SHARE_FORMATS: LineFormat[] = ['text', 'markdown', 'opml'];

export function buildMoreMenu(stores: AppStores, editor: Editor): Menu {
  const { t, transfer } = stores;
  const { outline } = editor;
  const { hidesCompleted } = outline.view;

  const createCommandItem = (
    icon: AppIconName,
    label: string,
    command: (outline: Outline) => Edit | null,
  ): MenuItem => ({
    icon,
    label,
    disabled: !command(outline),
    onPress: () => editor.applyEdit(command(outline)),
  });

  return {
    title: getTitleLabel(outline.entry, t),
    items: [
      {
        icon: hidesCompleted ? 'show' : 'hide',
        label: hidesCompleted
          ? t('editor.showCompleted')
          : t('editor.hideCompleted'),
        onPress: () => setHidesCompleted(stores, editor, !hidesCompleted),
      },
      createCommandItem(
        'reset',
        t('editor.markAllIncomplete'),
        markAllIncomplete,
      ),
      createCommandItem('collapseAll', t('editor.collapseAll'), collapseAll),
      createCommandItem('expandAll', t('editor.expandAll'), expandAll),
      ...SHARE_FORMATS.map<MenuItem>(format => ({
        icon: 'share',
        label: t(`editor.share.${format}`),
        onPress: () => void transfer.getState().shareEntry(outline, format),
      })),
    ],
  };
}
