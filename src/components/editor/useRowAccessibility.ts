import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import {
  indentBullet,
  moveBulletDown,
  moveBulletUp,
  outdentBullet,
} from '../../outline/moveCommands';
import { toggleCollapsed, toggleCompleted } from '../../outline/stateCommands';
import type { Row } from '../../outline/visibleRows';
import type { BulletCommand } from '../../stores/editor/editorSession';
import { useAppStores } from '../appContext';
import {
  getAccessibilityActionProps,
  type NamedAction,
} from '../getAccessibilityActionProps';
import { useEditor } from './editorContext';
import { useBulletMenu } from './useBulletMenu';

interface RowAccessibility {
  glyphLabel: string;
  /** The row's level and its collapsed and completed state. */
  stateDescription: string;
  actionProps: AccessibilityProps;
}

export function useRowAccessibility(
  { bulletId, depth, hasChildren, hiddenCount }: Row,
  isCompleted: boolean,
): RowAccessibility {
  const { t } = useTranslation();
  const { showToast } = useAppStores();
  const editor = useEditor();
  const { showBulletMenu, deleteBullet } = useBulletMenu();
  const isCollapsed = hiddenCount > 0;
  const collapseLabel = isCollapsed ? t('editor.expand') : t('editor.collapse');

  const createAction = (
    name: string,
    label: string,
    command: BulletCommand,
  ): NamedAction => ({
    name,
    label,
    onPress: () => {
      const edit = editor.prepareEdit(command, bulletId);
      if (edit) {
        editor.applyEdit(edit);
      } else {
        showToast(t('editor.cannotMove'));
      }
    },
  });

  const completeLabel = isCompleted
    ? t('editor.markIncomplete')
    : t('editor.complete');
  const actions = [
    createAction('complete', completeLabel, toggleCompleted),
    hasChildren && createAction('collapse', collapseLabel, toggleCollapsed),
    createAction('indent', t('editor.indent'), indentBullet),
    depth > 0 && createAction('outdent', t('editor.outdent'), outdentBullet),
    createAction('moveUp', t('editor.moveUp'), moveBulletUp),
    createAction('moveDown', t('editor.moveDown'), moveBulletDown),
    {
      name: 'delete',
      label: t('common.delete'),
      onPress: () => deleteBullet(bulletId),
    },
    {
      name: 'menu',
      label: t('editor.bulletMenu'),
      onPress: () => showBulletMenu(bulletId),
    },
  ].filter(action => action !== false);

  const states = [
    t('editor.level', { level: depth + 1 }),
    hasChildren && (isCollapsed ? t('editor.collapsed') : t('editor.expanded')),
    isCompleted && t('editor.completed'),
  ];

  return {
    glyphLabel: hasChildren ? collapseLabel : t('editor.bullet'),
    stateDescription: states.filter(Boolean).join(', '),
    actionProps: getAccessibilityActionProps(actions),
  };
}
