import { useEffect, useRef } from "react";

import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";

/** A ref for Control's page, which returns to On and the presets when the monitor is no longer on, or a preset is added. */
export default function useScrollToPower() {
  const page = useRef(null);
  useEffect(() => {
    const toTop = () => page.current?.scrollTo({ y: 0, animated: false });
    const stops = [
      useSessionStore.subscribe(({ values }, before) => {
        if (before.values.power === "on" && values.power !== "on") toTop();
      }),
      useSavedStore.subscribe(({ prefs }, before) => {
        if (prefs.presets.length > before.prefs.presets.length) toTop();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
  return page;
}
