let sleptMs = 0;

/**
 * The time in ms, for waits and limits. Unlike the date, it never jumps when the network
 * sets the phone's clock.
 */
export const now = () => performance.now() + sleptMs;

/**
 * `performance.now` may stand still while the phone sleeps. Call this on leaving the app, and
 * the function that it gives on the return, to have `now` count the whole time away.
 */
export function measureTimeAway() {
  const [leftOn, leftAt] = [Date.now(), now()];
  return () => {
    sleptMs += Math.max(0, Date.now() - leftOn - (now() - leftAt));
  };
}
