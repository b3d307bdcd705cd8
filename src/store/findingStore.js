import { create } from "zustand";
import { shallow } from "zustand/shallow";

import Throttle from "@/src/utils/async/Throttle";

// Drawing each of hundreds of results would hold up the replies that are still to come.
export const REDRAW_MS = 80;

/** By id, the `finding` made since the app started, with the `monitor` as it was saved then. */
export const useFindingStore = create(() => ({}));

/** By id, the facts that a monitor told when its details were last read. */
export const useDetailsStore = create(() => ({}));

const unpublished = { findings: {}, details: {} };
const redraw = new Throttle(REDRAW_MS);

/** An edit of the address or the MAC ends a finding. Learning a MAC does not. */
const holdsFor = ({ monitor: before, finding }, monitor) =>
  before.host === monitor.host &&
  before.port === monitor.port &&
  before.deviceId === monitor.deviceId &&
  (before.mac === monitor.mac || !(before.mac || finding.otherMac));

/** What was last found of a monitor, in this run of the app or an earlier one, or null. */
export function findingOf(findings, monitor) {
  const entry = findings[monitor.id];
  return entry && holdsFor(entry, monitor) ? entry.finding : monitor.finding;
}

const withoutTimes = ({ at, answeredAt, ...rest }) => rest;
const minuteOf = ({ at }) => Math.floor(at / 60_000);

export function publishFindings() {
  const { findings, details } = unpublished;
  Object.assign(unpublished, { findings: {}, details: {} });
  useFindingStore.setState(findings);
  if (Object.keys(details).length > 0) useDetailsStore.setState(details);
}

/** Tells whether the finding is news. Polls repeat one several times a second. */
export function noteFinding(monitor, finding) {
  const isWaiting = monitor.id in unpublished.findings;
  const last = findingOf(
    isWaiting ? unpublished.findings : useFindingStore.getState(),
    monitor,
  );
  const isNews = !last || !shallow(withoutTimes(last), withoutTimes(finding));
  if (isNews || minuteOf(last) !== minuteOf(finding)) {
    unpublished.findings[monitor.id] = { monitor, finding };
    redraw.run(publishFindings);
  }
  return isNews;
}

export function noteDetails({ id }, facts) {
  unpublished.details[id] = facts;
  redraw.run(publishFindings);
}

const blanksFor = (ids) => Object.fromEntries(ids.map((id) => [id, undefined]));

export const forgetFindings = (ids) => useFindingStore.setState(blanksFor(ids));
export const forgetDetails = (ids) => useDetailsStore.setState(blanksFor(ids));
