/** How long a panel is given to shut down, and to become ready once it reads on. */
export const PHASE_LIMITS_MS = { stopping: 30_000, starting: 60_000 };

// An event that leaves the phase as it is.
const _ = null;

// prettier-ignore
const PHASES =
                 ["unknown",  "absent",   "standby",  "starting", "on",       "asleep",   "stopping"];

// prettier-ignore
const TRANSITIONS = {
  // What a query gave. A panel that is shutting down may still read on.
  readOn:        ["on",       "starting", "starting", _,          _,          _,          _],
  readOff:       ["standby",  "standby",  _,          "standby",  "standby",  "standby",  "standby"],
  readAwake:     [_,          _,          _,          "on",       _,          "on",       _],
  readBlank:     [_,          _,          _,          "asleep",   "asleep",   _,          _],
  answeredOther: [_,          _,          _,          "on",       _,          _,          _],
  powerUnknown:  [_,          "unknown",  "unknown",  _,          "unknown",  "unknown",  _],
  // What the panel said unasked. Some repeat "warming up" with every reply.
  warmingUp:     [_,          "starting", "starting", _,          _,          _,          _],
  coolingDown:   ["stopping", "stopping", _,          "stopping", "stopping", "stopping", _],
  inStandby:     ["standby",  "standby",  _,          "standby",  "standby",  "standby",  "standby"],
  // Power Off or Restart may have reached it, and then it has gone down to restart.
  stopSent:      ["stopping", _,          _,          "stopping", "stopping", "stopping", _],
  restartBegun:  [_,          _,          _,          _,          _,          _,          "starting"],
  // A connect timed out; it refuses or ignores connections; the app has stopped looking.
  unreachable:   ["absent",   _,          "absent",   "absent",   "absent",   "absent",   "absent"],
  linkFailed:    [_,          "unknown",  "unknown",  _,          "unknown",  "unknown",  _],
  released:      [_,          _,          _,          _,          "unknown",  "unknown",  _],
  timedOut:      [_,          _,          _,          "unknown",  _,          _,          "unknown"],
};

export const nextPhase = (phase, event) =>
  TRANSITIONS[event][PHASES.indexOf(phase)] ?? phase;
