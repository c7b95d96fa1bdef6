import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { FRAME_DURATION_MS, getRowTop, ROW_HEIGHT } from './listLayout';
import { advanceTime } from './renderApp';

const START_X = 200;

export async function swipeBullet(
  bulletId: string,
  translationX = -100,
  state: State = State.END,
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${bulletId}`), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state, translationX },
    ]),
  );
  await advanceTime();
}

export async function swipeSheet(translationY: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-pan'), [{ translationY }]),
  );
  await advanceTime();
}

/** Long-presses the row at `rowIndex` of a list that `layOutList` has laid out. */
export async function liftRow(rowIndex: number) {
  const { handlerTag } = getByGestureTestId('drag');
  let point = { x: START_X, y: getRowTop(rowIndex) + ROW_HEIGHT / 2 };

  // fireGestureHandler always ends its gesture, so these events are sent one at a time.
  async function emitEvent(state: State, oldState?: State) {
    const name = oldState
      ? 'onGestureHandlerStateChange'
      : 'onGestureHandlerEvent';
    await act(async () =>
      DeviceEventEmitter.emit(name, { handlerTag, state, oldState, ...point }),
    );
    await advanceTime(FRAME_DURATION_MS);
  }

  await emitEvent(State.ACTIVE, State.BEGAN);
  return {
    moveTo: (y: number, translationX = 0) => {
      point = { x: START_X + translationX, y };
      return emitEvent(State.ACTIVE);
    },
    release: () => emitEvent(State.END, State.ACTIVE),
    cancel: () => emitEvent(State.CANCELLED, State.ACTIVE),
  };
}
