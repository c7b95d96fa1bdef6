import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getViewRoot } from '../../outline/visibleRows';
import { COMPLETED_TEXT_STYLE, SPACE, TEXT_STYLES } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { getTextDirection } from '../../utils/textDirection';
import AppText from '../controls/AppText';
import DirectionView from '../controls/DirectionView';
import PhotoStrip from '../photos/PhotoStrip';
import Breadcrumb from './Breadcrumb';
import { useEditor, useEditorValue } from './editorContext';
import FieldInput from './FieldInput';
import { useInputKey } from './useInputKey';
import { getBulletLabel } from './labels';

/** The title input or, while zoomed in, the breadcrumb and the zoomed bullet. */
export default function EntryHeading(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { outline } = useEditor();
  const zoomedBullet = useEditorValue(() => getViewRoot(outline)?.bullet);
  const titleDirection = useEditorValue(() =>
    getTextDirection(outline.entry.title),
  );
  const inputKey = useInputKey(outline.entry.id, titleDirection);

  if (zoomedBullet) {
    const { id, text, completed } = zoomedBullet;
    return (
      <>
        <Breadcrumb />
        <DirectionView
          direction={getTextDirection(text)}
          style={styles.heading}
        >
          <AppText
            role="heading"
            variant="headline"
            numberOfLines={6}
            style={[styles.text, completed && COMPLETED_TEXT_STYLE]}
          >
            {getBulletLabel(zoomedBullet, t)}
          </AppText>
          <PhotoStrip bulletId={id} />
        </DirectionView>
      </>
    );
  }
  return (
    <DirectionView direction={titleDirection} style={styles.heading}>
      <FieldInput
        key={inputKey}
        fieldId={outline.entry.id}
        aria-label={t('editor.title')}
        placeholder={t('editor.title')}
        placeholderTextColor={palette.outline}
        style={styles.text}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xs },
  text: {
    ...TEXT_STYLES.headline,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
  },
});
