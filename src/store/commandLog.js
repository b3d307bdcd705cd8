import { version } from "@/package.json";
import { queryCommand } from "@/src/monitor/protocol/commands";
import { useBugStore } from "@/src/store/bugStore";
import { useDetailsStore } from "@/src/store/findingStore";
import { runtime } from "@/src/store/runtime";
import { endpointOf } from "@/src/utils/network/address";

// The log is for the app's maintainers, so it is in English whatever the app's language.

const UNKNOWN = "unknown";

/** An ISO date and time by the phone's clock, which is what a user can compare with the lesson. */
const localTime = (at) =>
  new Date(at - new Date(at).getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 23)
    .replace("T", " ");

const timeOfDay = (at) => localTime(at).slice(11);

function timeZone() {
  const minutes = -new Date().getTimezoneOffset();
  const offset = new Date(Math.abs(minutes) * 60_000).toISOString();
  return `UTC${minutes < 0 ? "-" : "+"}${offset.slice(11, 16)}`;
}

function entryLine({ at, lastAt, count, sent, result, failed }) {
  const repeats =
    count > 1 ? ` (${count} times, until ${timeOfDay(lastAt)})` : "";
  return `${timeOfDay(at)} ${failed ? "!" : " "} ${sent} > ${result}${repeats}`;
}

/** What a panel is and does, its latest commands and replies, and any fault of the app's own. */
export function commandLogOf(monitor) {
  const { log } = runtime.registry.channelTo(monitor);
  const { queries } = runtime.registry.stateOf(monitor);
  const { model, firmware } = useDetailsStore.getState()[monitor.id] ?? {};
  const unanswered = queries.missing.map(
    (key) => `${key} (${queryCommand(monitor.deviceId, key).line})`,
  );
  return [
    `Boardwand ${version}, ${localTime(Date.now())} ${timeZone()}`,
    `Monitor: ${monitor.name}, ${endpointOf(monitor)}, device ID ${monitor.deviceId}`,
    `Model: ${model ?? UNKNOWN}`,
    `Firmware: ${firmware ?? UNKNOWN}`,
    `Reply time: ${log.replyMs === null ? UNKNOWN : `${log.replyMs} ms`}`,
    `Line ending: ${log.lineEnding ?? UNKNOWN}`,
    `Gap between commands: ${monitor.paced ? "on" : "off"}`,
    `Gives no value for: ${unanswered.join(", ") || "nothing so far"}`,
    "",
    ...log.entries.map(entryLine),
    ...useBugStore
      .getState()
      .bugs.map(
        ({ at, error }) =>
          `${timeOfDay(at)} ! Fault in Boardwand > ${error?.stack ?? error}`,
      ),
  ].join("\n");
}
