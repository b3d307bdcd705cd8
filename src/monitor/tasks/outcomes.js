import { hasCode, isLinkFailure } from "@/src/monitor/MonitorError";

// A result is `{ outcome, error }`, with `woken` if wake packets went out before the error.
// docs/protocol.md says what each outcome rests on.

export const isDone = ({ outcome }) =>
  ["done", "alreadyOn", "alreadyOff"].includes(outcome);

const stoppedOnOurSide = hasCode(
  "cancelled",
  "replaced",
  "offline",
  "noSocket",
  "unexpected",
);
const isSkip = hasCode("standby", "asleep", "otherPanel", "maybeOtherPanel");
const isUnreachable = hasCode("unreachable");

/** The outcome of an action that ended in `error`. `sent` says that the monitor may have acted on it. */
export function outcomeOf(error, sent) {
  if (stoppedOnOurSide(error)) return sent ? "notConfirmed" : "notReached";
  if (sent && (isLinkFailure(error) || error.code === "standby"))
    return "notConfirmed";
  if (error.code === "steps") return outcomeOf(error.cause, true);
  if (isUnreachable(error) || isUnreachable(error.cause)) return "noAnswer";
  return isSkip(error) ? "skipped" : "failed";
}
