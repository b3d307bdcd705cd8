import { useRef } from "react";

const SLOP = 8;

const placeOf = ({ nativeEvent: { changedTouches } }) => ({
  x: changedTouches[0].pageX,
  y: changedTouches[0].pageY,
});

/** Props for a view that calls `onSwipe` when a finger sets off up or down from it. */
export default function useVerticalSwipe(onSwipe) {
  const start = useRef(null);
  return {
    onTouchStart(event) {
      start.current = placeOf(event);
    },
    onTouchMove(event) {
      if (!start.current) return;
      const { x, y } = placeOf(event);
      const across = Math.abs(x - start.current.x);
      const down = Math.abs(y - start.current.y);
      if (Math.max(across, down) < SLOP) return;
      start.current = null;
      if (down > across) onSwipe();
    },
  };
}
