import { useEffect, useState } from "react";

const TICK_MS = 250;

/** The ms since `startedAt`, from the clock, because timers stop in the background. */
export default function useElapsed(startedAt) {
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, now - startedAt);
}
