import type { GestureResponderEvent } from 'react-native';

const REPEAT_MS = 500;
const SAME_SPOT = 44;

type Press = (event: GestureResponderEvent) => void;
type Tap = GestureResponderEvent['nativeEvent'] & Partial<Pick<PointerEvent, 'pointerType' | 'detail'>>;

let last = { at: -Infinity, pageX: 0, pageY: 0 };

function isRepeat({ pageX, pageY, pointerType, detail }: Tap): boolean {
  // A key or a screen reader presses with no position, or with a click count of 0.
  if (pageX === undefined || detail === 0) return false;
  const at = performance.now();
  // For a mouse, the browser already counts clicks by the member's own double-click speed.
  const firstClick = pointerType === 'mouse' && detail === 1;
  const repeat =
    !firstClick && at - last.at < REPEAT_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT;
  if (!repeat) last = { at, pageX, pageY };
  return repeat;
}

/**
 * An unsteady hand taps twice, and the second tap would undo a pause or land on whatever has just
 * appeared, such as "Delete everything". So all controls share one memory of the last tap.
 */
export function ignoringRepeats(onPress: Press | null | undefined): Press {
  return (event) => {
    if (!event?.nativeEvent || !isRepeat(event.nativeEvent)) onPress?.(event);
  };
}
