import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Row } from '../../../outline/visibleRows';
import { getFieldText } from '../../../outline/traversal';
import {
  COLUMN_STYLE,
  FLOATING_SHADOW,
  RADIUS,
  SPACE,
  type Palette,
} from '../../../theme/tokens';
import { useStyles } from '../../../theme/usePalette';
import AppText from '../../controls/AppText';
import DirectionView from '../../controls/DirectionView';
import Badge from '../Badge';
import BulletGlyph from '../BulletGlyph';
import { useEditor, useEditorValue } from '../editorContext';
import { GLYPH_SIZE, INDENT_WIDTH } from '../rowMetrics';
import type { DropLine } from './dragSession';

const LINE_HEIGHT = 3;
/** A moving row floats this far above the finger, clear of both the finger and the drop line. */
const CARD_ELEVATION = GLYPH_SIZE + SPACE.xs;

interface DragOverlayProps {
  fingerY: SharedValue<number>;
  dropLine: SharedValue<DropLine | null>;
  scrollOffset: SharedValue<number>;
}

function LiftedRow({
  row,
  fingerY,
  dropLine,
  scrollOffset,
}: DragOverlayProps & { row: Row }): ReactElement {
  const { bulletId, depth, direction, hasChildren, hiddenCount } = row;
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const text = useEditorValue((_, outline) => getFieldText(outline, bulletId));

  const indentStyle = useAnimatedStyle(() => ({
    width: (dropLine.get()?.depth ?? depth) * INDENT_WIDTH,
  }));
  const elevation = useDerivedValue(() =>
    withTiming(dropLine.get() ? CARD_ELEVATION : 0, { duration: 120 }),
  );
  const cardStyle = useAnimatedStyle(() => {
    const y = fingerY.get() - GLYPH_SIZE / 2 - elevation.get();
    return { transform: [{ translateY: Math.max(y, 0) }] };
  });
  const lineStyle = useAnimatedStyle(() => {
    const line = dropLine.get();
    const y = (line?.y ?? 0) - scrollOffset.get() - LINE_HEIGHT / 2;
    return { opacity: line ? 1 : 0, transform: [{ translateY: y }] };
  });

  return (
    <DirectionView direction={direction} style={styles.overlay}>
      <Animated.View testID="drop-line" style={[styles.layer, lineStyle]}>
        <Animated.View style={indentStyle} />
        <View style={styles.line} />
      </Animated.View>
      <Animated.View testID="lifted-row" style={[styles.layer, cardStyle]}>
        <Animated.View testID="lifted-indent" style={indentStyle} />
        <View style={styles.card}>
          <BulletGlyph hasChildren={hasChildren} isCollapsed={hasChildren} />
          <AppText variant="bullet" numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
          {hasChildren && (
            <Badge text={t('common.number', { value: hiddenCount })} />
          )}
        </View>
      </Animated.View>
    </DirectionView>
  );
}

/** The lifted row and the drop line. Both follow shared values, so a drag renders only as it starts and ends. */
export default function DragOverlay(
  props: DragOverlayProps,
): ReactElement | undefined {
  const { getRows } = useEditor();
  const row = useEditorValue((_, { view: { draggedBulletId } }) =>
    draggedBulletId
      ? getRows().find(({ bulletId }) => bulletId === draggedBulletId)
      : undefined,
  );
  return row && <LiftedRow row={row} {...props} />;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    overlay: {
      ...COLUMN_STYLE,
      position: 'absolute',
      height: '100%',
      pointerEvents: 'none',
    },
    layer: {
      position: 'absolute',
      width: '100%',
      flexDirection: 'row',
      paddingHorizontal: SPACE.lg,
    },
    card: {
      flex: 1,
      minHeight: GLYPH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.control,
      backgroundColor: palette.elevatedSurface,
      boxShadow: FLOATING_SHADOW,
    },
    text: { flex: 1 },
    line: {
      flex: 1,
      height: LINE_HEIGHT,
      borderRadius: LINE_HEIGHT,
      backgroundColor: palette.primary,
    },
  });
