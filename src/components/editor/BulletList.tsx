import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACE } from '../../theme/tokens';
import { useColumnPadding } from '../useContentStyle';
import BulletRows from './BulletRows';
import { useEditorValue } from './editorContext';
import EntryHeading from './EntryHeading';
import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar';
import ListFooter from './ListFooter';
import type { ListViewport } from './listViewport';
import { useRevealRows } from './useRevealRows';

export default function BulletList({
  viewport,
}: {
  viewport: ListViewport;
}): ReactElement {
  const { scrollViewRef, layout, updateScrollOffset, updateSize } = viewport;
  const stopRevealing = useRevealRows(viewport);
  const paddingHorizontal = useColumnPadding();
  const isDragging = useEditorValue(
    (_, { view }) => view.draggedBulletId !== null,
  );
  // Folding the dragged subtree must not scroll the list from under the finger.
  const minHeight = isDragging
    ? viewport.getScrollOffset() + viewport.getSize().height
    : undefined;

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    updateSize({ width, height });
  };

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      testID="bullet-list"
      bottomOffset={KEYBOARD_BAR_HEIGHT + SPACE.xxl}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="always"
      contentContainerStyle={{ flexGrow: 1, minHeight, paddingHorizontal }}
      onScroll={event => updateScrollOffset(event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={stopRevealing}
      onLayout={handleLayout}
      onContentSizeChange={(_, contentHeight) => updateSize({ contentHeight })}
    >
      <View
        testID="entry-heading"
        onLayout={event =>
          layout.setHeaderHeight(event.nativeEvent.layout.height)
        }
      >
        <EntryHeading />
      </View>
      <BulletRows viewport={viewport} />
      <ListFooter />
    </KeyboardAwareScrollView>
  );
}
