import { useCallback, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItem,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Row } from '../../outline/visibleRows';
import { COLUMN_STYLE, SPACE } from '../../theme/tokens';
import BulletRow from './BulletRow';
import { useEditor, useEditorValue } from './editorContext';
import EntryHeading from './EntryHeading';
import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar';
import ListFooter from './ListFooter';
import type { ListViewport } from './listViewport';
import { useRevealRows } from './useRevealRows';

function renderScrollView(
  props: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={KEYBOARD_BAR_HEIGHT + SPACE.xxl}
    />
  );
}

function getRowKey(row: Row): string {
  return row.bulletId;
}

export default function BulletList({
  viewport,
}: {
  viewport: ListViewport;
}): ReactElement {
  const { getRows, store } = useEditor();
  const rows = useEditorValue(getRows);
  const { listRef, layout, scrollOffset, updateSize } = viewport;
  useRevealRows(viewport);

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => <BulletRow {...item} onHeightChange={layout.setRowHeight} />,
    [layout],
  );

  return (
    <FlatList
      ref={listRef}
      testID="bullet-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      // With a layout for every row, the list can jump to one that it has not rendered.
      getItemLayout={(_, index) => {
        const offsets = layout.getRowOffsets();
        const offset = offsets[index] ?? 0;
        return {
          index,
          offset,
          length: (offsets[index + 1] ?? offset) - offset,
        };
      }}
      ListHeaderComponent={
        <View
          testID="entry-heading"
          onLayout={event =>
            layout.setHeaderHeight(event.nativeEvent.layout.height)
          }
        >
          <EntryHeading />
        </View>
      }
      ListFooterComponent={<ListFooter hasRows={rows.length > 0} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      renderScrollComponent={renderScrollView}
      initialNumToRender={24}
      windowSize={5}
      // Detaching the focused input would close the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={event => scrollOffset.set(event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => store.setState({ highlightedBulletId: null })}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => updateSize({ width, height })}
      onContentSizeChange={(_, contentHeight) => updateSize({ contentHeight })}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1 },
  footer: { flexGrow: 1 },
});
