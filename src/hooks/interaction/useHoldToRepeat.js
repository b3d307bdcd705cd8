import { useEffect, useEffectEvent, useState } from "react";

/** Props for a button that acts on a tap, and again and again while it is held. */
export default function useHoldToRepeat(action, { everyMs, disabled }) {
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(action);
  if (held && disabled) setHeld(false);

  useEffect(() => {
    if (!held) return undefined;
    repeat();
    const timer = setInterval(() => repeat(), everyMs);
    return () => clearInterval(timer);
  }, [held, everyMs]);

  return {
    disabled,
    repeatable: true,
    onPress: action,
    onLongPress: () => setHeld(true),
    onPressOut: () => setHeld(false),
  };
}
