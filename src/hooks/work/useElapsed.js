import { useEffect, useState } from "react";

import { now } from "@/src/utils/async/clock";

const TICK_MS = 250;

/** The ms since `startedAt`, from the clock, because timers stop in the background. */
export default function useElapsed(startedAt) {
  const [time, setTime] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, time - startedAt);
}
