import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { toggleCompleted } from '../../outline/stateCommands';
import { SPACE } from '../../theme/tokens';
import { useAppStores } from '../appContext';
import AppIcon from '../controls/AppIcon';
import DirectionView from '../controls/DirectionView';
import { useEditor } from './editorContext';

const ACTIVATION_DISTANCE = 16;
const COMPLETION_DISTANCE = 56;
const MAX_DISTANCE = 88;
const MAX_VERTICAL_DISTANCE = 12;

interface SwipeToCompleteProps {
  bulletId: string;
  isCompleted: boolean;
  children: ReactNode;
}

/** A swipe to the left toggles completion, whatever the row's direction. */
export default function SwipeToComplete({
  bulletId,
  isCompleted,
  children,
}: SwipeToCompleteProps): ReactElement {
  const editor = useEditor();
  const { services } = useAppStores();
  const distance = useSharedValue(0);

  const gesture = useMemo(() => {
    const handleSwipe = (): void => {
      services.playHapticTick();
      editor.runCommand(toggleCompleted, bulletId);
    };
    return Gesture.Pan()
      .withTestId(`swipe-${bulletId}`)
      .activeOffsetX(-ACTIVATION_DISTANCE)
      .failOffsetX(ACTIVATION_DISTANCE)
      .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
      .onUpdate(({ translationX }) => {
        distance.set(clamp(-translationX, 0, MAX_DISTANCE));
      })
      .onEnd(({ translationX }, isReleased) => {
        if (isReleased && -translationX >= COMPLETION_DISTANCE) {
          scheduleOnRN(handleSwipe);
        }
        distance.set(withTiming(0, { duration: 160 }));
      });
  }, [editor, services, bulletId, distance]);

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -distance.get() }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: Math.min(distance.get() / COMPLETION_DISTANCE, 1) ** 2,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, iconStyle]}>
          <DirectionView direction="ltr" style={styles.icon}>
            <AppIcon name={isCompleted ? 'restore' : 'check'} color="primary" />
          </DirectionView>
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
});
