import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { focusTrailingBullet } from '../../outline/insertCommands';
import { SPACE } from '../../theme/tokens';
import AppText from '../controls/AppText';
import { useEditor, useEditorValue } from './editorContext';
import { TEXT_PADDING } from './rowMetrics';

/** The space below the last row, where a tap continues the list. */
export default function ListFooter(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const hasRows = useEditorValue(() => editor.getRows().length > 0);
  const hidesCompleted = useEditorValue((_, { view }) => view.hidesCompleted);
  return (
    <Pressable
      role="button"
      aria-label={t('editor.addBullet')}
      onPress={() => editor.applyEdit(focusTrailingBullet(editor.outline))}
      style={styles.footer}
    >
      {!hasRows && (
        <AppText variant="bullet" color="onSurfaceVariant">
          {t('editor.emptyHint')}
        </AppText>
      )}
      {hidesCompleted && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('editor.completedHidden')}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 1,
    // Lets the last row scroll clear of the keyboard bar and the home bar.
    minHeight: 160,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: TEXT_PADDING,
  },
});
