import { shallow } from "zustand/shallow";

import { useCheckStore } from "@/src/store/groupStore";
import { panelOf, useSessionStore } from "@/src/store/sessionStore";

/** What a check found of a monitor, unless that has been given another address since. */
export function findingOf({ results }, monitor) {
  const result = results[monitor.id];
  return result?.panel === panelOf(monitor) ? result : null;
}

function statusOf({ power, videoMute, input }) {
  if (power === "off") return { state: "standby" };
  if (videoMute === null) return null;
  return videoMute ? { state: "asleep" } : { state: "on", input };
}

/** Has the active monitor's finding follow what Control sees, until the returned function is called. */
export const followFindings = () =>
  useSessionStore.subscribe(({ monitor, values }) => {
    const check = useCheckStore.getState();
    const found = monitor && !check.running && findingOf(check, monitor);
    const value = statusOf(values);
    if (!found || !value || shallow(found.value, value)) return;
    useCheckStore.setState({
      results: {
        ...check.results,
        [monitor.id]: { value, panel: found.panel },
      },
    });
  });
