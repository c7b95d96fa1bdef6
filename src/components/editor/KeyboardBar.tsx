import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { indentBullet, outdentBullet } from '../../outline/moveCommands';
import { getRowDirection } from '../../outline/visibleRows';
import { COLUMN_STYLE, SPACE, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { DirectionContext, useAppStores } from '../appContext';
import DirectionView from '../controls/DirectionView';
import IconButton from '../controls/IconButton';
import TextButton from '../controls/TextButton';
import { useSideInset } from '../useContentStyle';
import { useEditor, useEditorValue } from './editorContext';

export const KEYBOARD_BAR_HEIGHT = 52;

export default function KeyboardBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { bottom: bottomInset } = useSafeAreaInsets();
  const sideInset = useSideInset();
  const { addPhotos } = useAppStores().photos.getState();
  const editor = useEditor();
  const fieldId = useEditorValue(state => state.focusedFieldId);
  // The buttons' states depend on the tree, and not on what is typed.
  useEditorValue(state => state.rowsRevision);
  if (fieldId === null) {
    return null;
  }

  const node = editor.outline.nodesById.get(fieldId) ?? null;
  const rowDirection = getRowDirection(
    editor.outline,
    node,
    use(DirectionContext),
  );
  // The background spans the keyboard's width, while the buttons keep clear of the insets.
  const insetStyle = {
    marginHorizontal: -sideInset,
    paddingHorizontal: sideInset,
    paddingBottom: bottomInset,
  };
  const handleDone = (): void => {
    editor.inputs.clearFocus();
    Keyboard.dismiss();
  };

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.bar, insetStyle]}
    >
      <View testID="keyboard-bar" role="toolbar" style={styles.buttons}>
        {/* The arrows point the way that the focused row will move. */}
        <DirectionView direction={rowDirection} style={styles.indentButtons}>
          <IconButton
            icon="outdent"
            label={t('editor.outdent')}
            disabled={!editor.prepareEdit(outdentBullet, fieldId)}
            onPress={() => editor.runCommand(outdentBullet, fieldId)}
          />
          <IconButton
            icon="indent"
            label={t('editor.indent')}
            disabled={!editor.prepareEdit(indentBullet, fieldId)}
            onPress={() => editor.runCommand(indentBullet, fieldId)}
          />
        </DirectionView>
        <IconButton
          icon="camera"
          label={t('editor.camera')}
          disabled={!node}
          onPress={() => void addPhotos(editor, fieldId)}
        />
        <View style={styles.doneButton}>
          <TextButton label={t('editor.done')} onPress={handleDone} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: palette.outlineVariant,
      backgroundColor: palette.background,
    },
    buttons: {
      ...COLUMN_STYLE,
      minHeight: KEYBOARD_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.xs,
    },
    indentButtons: { flexDirection: 'row' },
    doneButton: { flex: 1, alignItems: 'flex-end' },
  });
