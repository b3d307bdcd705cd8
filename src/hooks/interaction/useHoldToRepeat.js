import { useEffect, useEffectEvent, useState } from "react";

const REPEAT_MS = 70;

/** Props for a button that acts on a tap, and again and again while it is held. */
export default function useHoldToRepeat(action, disabled) {
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(action);
  if (held && disabled) setHeld(false);

  useEffect(() => {
    if (!held) return undefined;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return {
    disabled,
    repeatable: true,
    onPress: action,
    onLongPress: () => setHeld(true),
    onPressOut: () => setHeld(false),
  };
}
