import { shallow } from "zustand/shallow";

import { useCheckStore } from "@/src/store/groupStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { panelOf } from "@/src/utils/network/address";

/** What a check found of a monitor, unless that has been given another address since. */
export function findingOf({ results }, monitor) {
  const result = results[monitor.id];
  return result?.panel === panelOf(monitor) ? result : null;
}

function resultOf({ lastError, values: { power, videoMute, input } }) {
  if (lastError) return { error: { code: lastError } };
  if (power === "off") return { value: { state: "standby" } };
  if (videoMute === null) return null;
  return { value: videoMute ? { state: "asleep" } : { state: "on", input } };
}

const gist = ({ value, error }) => value ?? error.code;

/** Has the active monitor's finding follow what Control sees, until the returned function is called. */
export const followFindings = () =>
  useSessionStore.subscribe((session) => {
    const { monitor } = session;
    const check = useCheckStore.getState();
    const found = monitor && !check.running && findingOf(check, monitor);
    const result = resultOf(session);
    if (!found || !result || shallow(gist(found), gist(result))) return;
    useCheckStore.setState({
      results: {
        ...check.results,
        [monitor.id]: { ...result, panel: found.panel },
      },
    });
  });
