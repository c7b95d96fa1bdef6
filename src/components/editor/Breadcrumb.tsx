import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listAncestors } from '../../outline/traversal';
import { getViewRoot } from '../../outline/visibleRows';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import AppIcon from '../controls/AppIcon';
import AppText from '../controls/AppText';
import Touchable from '../controls/Touchable';
import { useEditor, useEditorValue } from './editorContext';
import { getBulletLabel, getTitleLabel } from './labels';

/** The way back from a zoomed bullet: the entry, then each ancestor. */
export default function Breadcrumb(): ReactElement {
  const { t } = useTranslation();
  const { outline, setView } = useEditor();
  // A sync can move the zoomed bullet under other ancestors.
  useEditorValue(state => state.rowsRevision);
  const viewRoot = getViewRoot(outline);
  const links = [
    {
      bulletId: null,
      label: getTitleLabel(outline.entry, t),
    },
    ...(viewRoot ? listAncestors(viewRoot) : []).map(({ bullet }) => ({
      bulletId: bullet.id,
      label: getBulletLabel(bullet, t),
    })),
  ];

  return (
    <View testID="breadcrumb" style={styles.breadcrumb}>
      {links.map(({ bulletId, label }) => (
        <Touchable
          key={bulletId}
          aria-label={label}
          accessibilityHint={t('editor.zoomOut')}
          onPress={() => setView({ zoomedBulletId: bulletId })}
          style={styles.link}
        >
          <AppText
            variant="section"
            color="primary"
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          <AppIcon name="chevron" color="outline" size={16} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.lg,
  },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
