import { useEffect, useEffectEvent, useState } from "react";

import { scanCard } from "@/src/store/scanActions";
import ScanError from "@/src/utils/scanning/ScanError";

function problemOf(error) {
  if (error instanceof ScanError) return error.code;
  console.error(error);
  return "unexpected";
}

/** A scan's `step`, "waiting" or "reading", and then its `problem` or a call of `onLink`. */
export default function useCardScan(onLink) {
  const [{ step, problem, link }, setState] = useState({});

  // In an effect, so that a scan which the user has closed opens no room.
  const deliver = useEffectEvent(onLink);
  useEffect(() => {
    if (link) deliver(link);
  }, [link]);

  function scan(source) {
    setState({ step: "waiting" });
    scanCard(source, () => setState({ step: "reading" })).then(
      (found) => setState({ link: found }),
      (error) => setState({ problem: problemOf(error) }),
    );
  }

  return { step, problem, scan };
}
