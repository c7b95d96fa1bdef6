import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_STYLE, RADIUS, SPACE, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';

/** Longer than the distance that starts a scroll, so that overflowing content scrolls. */
const ACTIVATION_DISTANCE = 16;
const CLOSING_DISTANCE = 64;

interface BottomSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** A sheet as tall as its content, which a swipe down closes. */
export default function BottomSheet({
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const distance = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('sheet-pan')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      distance.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY }, isReleased) => {
      if (isReleased && translationY >= CLOSING_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        distance.set(withTiming(0, { duration: 160 }));
      }
    });
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: distance.get() }],
  }));

  return (
    <Animated.View entering={FadeInDown.duration(160)} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.sheet, swipeStyle]}>
          <View style={styles.handle} />
          <ScrollView
            bounces={false}
            scrollEnabled={Math.round(contentHeight - viewportHeight) > 0}
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_, height) => setContentHeight(height)}
            contentContainerStyle={{ paddingBottom }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      ...COLUMN_STYLE,
      maxWidth: 560,
      maxHeight: '88%',
      marginTop: 'auto',
    },
    sheet: {
      flexShrink: 1,
      paddingHorizontal: SPACE.xs,
      borderTopStartRadius: RADIUS.sheet,
      borderTopEndRadius: RADIUS.sheet,
      backgroundColor: palette.elevatedSurface,
    },
    handle: {
      alignSelf: 'center',
      width: 32,
      height: 4,
      marginVertical: SPACE.lg,
      borderRadius: 2,
      backgroundColor: palette.outline,
    },
  });
