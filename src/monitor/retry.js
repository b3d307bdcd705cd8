import { hasCode, isBadReply, isLostReply } from "@/src/monitor/MonitorError";

// Every rule for trying again: a command, a query that gave no value, and a lost link.

/** How long a panel may ignore commands, or read its old state, after a change. */
export const BUSY_MS = 8000;

const BUSY_RETRY_MS = 500;
const FAILURES_PER_REQUEST = 8;
const SENDS_PER_SET = 2;

const SILENCES_PER_QUERY = 2;
const ASK_AGAIN_MS = 30_000;
const ASK_BUSY_AGAIN_MS = 3000;
const ASK_AGAIN_LIMIT_MS = 600_000;

const LOSSES_IN_A_ROW = 3;
const DROPS_IN_A_ROW = 3;
const LOOK_AGAIN_MS = 5000;
const LOOK_AGAIN_LIMIT_MS = 30_000;

const doubled = (firstMs, times, limitMs) =>
  Math.min(limitMs, firstMs * 2 ** Math.max(0, times));

/** A set or an action may have been carried out although this is all that came of it. */
export const leavesInDoubt = (error) =>
  isLostReply(error) || hasCode("unreadable")(error);

/**
 * The wait in ms before a request is tried again, or null to give up. `wasSent` tells a failure
 * of its `command` from one of the connect or of a query ahead of it. The request also has its
 * `failures` and `sends` so far, `ageMs`, whether the panel `wasBusy` when it was made, and
 * whether the panel `wentOff` since.
 */
export function retryInMs(request, error, { link, power }) {
  const { command, wasSent, failures, sends, wasBusy, ageMs, wentOff } =
    request;
  const mayPass = isLostReply(error) || isBadReply(error);
  if (!mayPass || link.name === "failed" || wentOff) return null;

  if (!wasSent) return failures < FAILURES_PER_REQUEST + sends ? 0 : null;
  // A key, a message or a restart that arrived twice would be carried out twice.
  if (command.type === "action") return null;
  if (command.type === "query")
    return isLostReply(error) && failures < FAILURES_PER_REQUEST ? 0 : null;

  if (sends < SENDS_PER_SET) return 0;
  // A panel that has not answered a change of power or input may well be at work on it.
  const ignored = error.code === "refused" || !command.slow;
  const stillBusy = wasBusy && power.isBusy && ageMs < BUSY_MS;
  return ignored && stillBusy ? BUSY_RETRY_MS : null;
}

export const isIgnoredTooOften = (silences) => silences >= SILENCES_PER_QUERY;

/** The wait before a query that gave no value is asked again. */
export function askAgainInMs({ silences, everAnswered, busy }) {
  if (busy) return ASK_BUSY_AGAIN_MS;
  const times = everAnswered ? 0 : silences - SILENCES_PER_QUERY;
  return doubled(ASK_AGAIN_MS, times, ASK_AGAIN_LIMIT_MS);
}

/** A panel that keeps hanging up may be giving the connection to another phone each time. */
export const dropsTooOften = (drops) => drops > DROPS_IN_A_ROW;

/**
 * A lost link is opened again at once, one time, and an answer earns the next reconnect.
 * A socket that `replied` but was lost before the reply could be believed earns a few.
 */
export const mayReconnect = ({ losses, drops, replied }) =>
  losses <= (replied ? LOSSES_IN_A_ROW : 1) && !dropsTooOften(drops);

/** The time between looks at a panel whose link has failed. It grows so that two phones never fight. */
export const lookAgainInMs = ({ failures }) =>
  doubled(LOOK_AGAIN_MS, failures - 1, LOOK_AGAIN_LIMIT_MS);
