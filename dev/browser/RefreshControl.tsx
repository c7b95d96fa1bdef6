import { useRef, type ReactElement, type TouchEvent } from 'react';
import type { RefreshControlProps } from 'react-native';

const PULL_DISTANCE = 80;

function getTouchY(event: TouchEvent): number {
  return event.changedTouches[0]?.clientY ?? 0;
}

/** react-native-web's own control never fires. Its child is the scroll view. */
export default function RefreshControl({
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const startYRef = useRef(Infinity);

  const handleTouchStart = (event: TouchEvent): void => {
    const isAtTop = event.currentTarget.firstElementChild?.scrollTop === 0;
    startYRef.current = isAtTop ? getTouchY(event) : Infinity;
  };

  const handleTouchEnd = (event: TouchEvent): void => {
    if (getTouchY(event) - startYRef.current > PULL_DISTANCE) {
      onRefresh?.();
    }
  };

  return (
    <div
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      style={{ display: 'flex', flex: 1, minHeight: 0 }}
    >
      {children}
    </div>
  );
}
