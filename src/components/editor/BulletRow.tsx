import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getEndCaret } from '../../outline/carets';
import { findWebAddress } from '../../outline/findWebAddress';
import { toggleCollapsed } from '../../outline/stateCommands';
import type { Row } from '../../outline/visibleRows';
import {
  COMPLETED_TEXT_STYLE,
  SPACE,
  TEXT_STYLES,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import DirectionView from '../controls/DirectionView';
import Touchable from '../controls/Touchable';
import PhotoStrip from '../photos/PhotoStrip';
import Badge from './Badge';
import BulletGlyph from './BulletGlyph';
import { useEditor, useEditorValue } from './editorContext';
import FieldInput from './FieldInput';
import IndentGuides from './IndentGuides';
import LinkButton from './LinkButton';
import {
  getFirstLineHeight,
  GLYPH_SIZE,
  INDENT_WIDTH,
  ROW_MARGIN,
  TEXT_PADDING,
} from './rowMetrics';
import SwipeToComplete from './SwipeToComplete';
import { useInputKey } from './useInputKey';
import { useRowAccessibility } from './useRowAccessibility';

interface BulletRowProps extends Row {
  onHeightChange: (bulletId: string, height: number) => void;
}

function BulletRow({ onHeightChange, ...row }: BulletRowProps): ReactElement {
  const { bulletId, depth, direction, hasChildren, hiddenCount } = row;
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const editor = useEditor();
  const bullet = useEditorValue((_, { bulletsById }) =>
    bulletsById.get(bulletId)!,
  );
  const isHighlighted = useEditorValue(
    state => state.highlightedBulletId === bulletId,
  );
  const isDragged = useEditorValue(
    (_, { view }) => view.draggedBulletId === bulletId,
  );
  const { glyphLabel, stateDescription, actionProps } = useRowAccessibility(
    row,
    bullet.completed,
  );
  const inputKey = useInputKey(bulletId, direction, bullet.completed);
  const height = getFirstLineHeight(useWindowDimensions().fontScale);
  const accessoryStyle = [styles.accessory, { height }];
  const url = findWebAddress(bullet.text);

  const handleGlyphPress = (): void =>
    hasChildren
      ? editor.runCommand(toggleCollapsed, bulletId)
      : editor.applyEdit({ caret: getEndCaret(editor.outline, bulletId) });

  return (
    <DirectionView
      testID="bullet-row"
      direction={direction}
      onLayout={event =>
        onHeightChange(bulletId, event.nativeEvent.layout.height)
      }
      style={[isHighlighted && styles.highlighted, isDragged && styles.dragged]}
    >
      <IndentGuides depth={depth} />
      <SwipeToComplete bulletId={bulletId} isCompleted={bullet.completed}>
        <View style={styles.row}>
          <View
            testID="bullet-indent"
            style={{ width: depth * INDENT_WIDTH }}
          />
          <Touchable
            aria-label={glyphLabel}
            accessibilityValue={{ text: stateDescription }}
            {...actionProps}
            onPress={handleGlyphPress}
            style={accessoryStyle}
          >
            <BulletGlyph
              hasChildren={hasChildren}
              isCollapsed={hiddenCount > 0}
            />
          </Touchable>
          <View style={styles.body}>
            <View style={styles.content}>
              <FieldInput
                key={inputKey}
                fieldId={bulletId}
                aria-label={t('editor.bulletText')}
                accessibilityHint={stateDescription}
                {...actionProps}
                style={[styles.input, bullet.completed && COMPLETED_TEXT_STYLE]}
              />
              {bullet.conflictSourceId !== null && (
                <View style={styles.conflictLabel}>
                  <Badge
                    text={t('editor.otherVersion')}
                    backgroundColor="highlight"
                  />
                </View>
              )}
              <PhotoStrip bulletId={bulletId} />
            </View>
            {url !== null && <LinkButton url={url} style={accessoryStyle} />}
            {hiddenCount > 0 && (
              <View
                accessible
                aria-label={t('editor.hiddenCount', { count: hiddenCount })}
                style={accessoryStyle}
              >
                <Badge text={t('common.number', { value: hiddenCount })} />
              </View>
            )}
          </View>
          <View style={styles.endSpace} />
        </View>
      </SwipeToComplete>
    </DirectionView>
  );
}

/** A row subscribes to its own bullet, so a keystroke renders no other. */
export default memo(BulletRow);

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: ROW_MARGIN },
    highlighted: { backgroundColor: palette.highlight },
    dragged: { opacity: 0.3 },
    accessory: {
      minWidth: GLYPH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: GLYPH_SIZE / 2,
    },
    // In a deep row on a narrow screen, the link button and the badge wrap below the text.
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
    content: { flex: 1, minWidth: 96 },
    endSpace: { width: SPACE.sm },
    input: {
      ...TEXT_STYLES.bullet,
      paddingHorizontal: 0,
      paddingVertical: TEXT_PADDING,
    },
    conflictLabel: {
      alignItems: 'flex-start',
      marginTop: -SPACE.xs,
      marginBottom: SPACE.sm,
    },
  });
