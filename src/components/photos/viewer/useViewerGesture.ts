import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampScrollIndex,
  getDownwardDistance,
  getSwipeTargetIndex,
  NO_ZOOM,
  panByDistance,
  projectPan,
  toggleZoom,
  zoomAroundPoint,
  type ViewerLayout,
  type Zoom,
} from './viewerGeometry';

/** `withTiming` skips the animation when the system asks for reduced motion. */
const TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
const CLOSING_DISTANCE = 96;

interface ViewerGestureOptions {
  photoId: string;
  layout: ViewerLayout;
  index: number;
  photoCount: number;
  /** The horizontal distance to the next photo, which is negative from right to left. */
  pageOffset: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

interface ViewerGesture {
  gesture: ComposedGesture;
  zoom: SharedValue<Zoom>;
  /** The index of the photo in the viewport, with a fraction during a swipe. */
  scrollIndex: SharedValue<number>;
}

/** One finger moves a zoomed photo. Otherwise it swipes sideways to another, or down to close. */
export function useViewerGesture({
  photoId,
  layout,
  index,
  photoCount,
  pageOffset,
  onIndexChange,
  onClose,
}: ViewerGestureOptions): ViewerGesture {
  const zoom = useSharedValue(NO_ZOOM);
  const scrollIndex = useSharedValue(index);
  const isSwiping = useSharedValue(false);

  const { width, height } = layout.viewport;
  useEffect(() => zoom.set(NO_ZOOM), [zoom, photoId, width, height]);
  useEffect(
    () => scrollIndex.set(withTiming(index, TIMING)),
    [scrollIndex, index],
  );

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onStart(() => {
      isSwiping.set(false);
      scrollIndex.set(withTiming(index, TIMING));
    })
    .onChange(({ focalX: x, focalY: y, scaleChange }) => {
      zoom.set(zoomAroundPoint(layout, zoom.get(), { x, y }, scaleChange));
    });

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    // Android would otherwise follow the last finger instead of the point between the fingers.
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(event => {
      const { changeX: x, changeY: y } = event;
      if (isSwiping.get()) {
        scrollIndex.set(
          clampScrollIndex(scrollIndex.get() - x / pageOffset, photoCount),
        );
        zoom.set({ ...NO_ZOOM, y: getDownwardDistance(event) });
      } else {
        zoom.set(panByDistance(layout, zoom.get(), { x, y }));
      }
    })
    .onEnd(event => {
      const { translationX, velocityX, velocityY } = event;
      if (!isSwiping.get()) {
        const velocity = { x: velocityX, y: velocityY };
        zoom.set(withTiming(projectPan(layout, zoom.get(), velocity), TIMING));
      } else if (getDownwardDistance(event) >= CLOSING_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        const targetIndex = getSwipeTargetIndex(index, photoCount, {
          distance: -translationX / pageOffset,
          velocity: -velocityX / pageOffset,
        });
        scrollIndex.set(withTiming(targetIndex, TIMING));
        zoom.set(withTiming(NO_ZOOM, TIMING));
        scheduleOnRN(onIndexChange, targetIndex);
      }
    });

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      zoom.set(withTiming(toggleZoom(layout, zoom.get(), { x, y }), TIMING));
    });

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  return { gesture, zoom, scrollIndex };
}
