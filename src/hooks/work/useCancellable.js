import { useCallback, useEffect, useRef, useState } from "react";

import { attempt, isMonitorError } from "@/src/monitor/MonitorError";
import { reportBug } from "@/src/store/bugStore";

/**
 * Work with a monitor that is cancelled when it is run again, reset or unmounted.
 * Gives `{ running, value, error }`, `run(work)`, which passes `work` the signal, and `reset`.
 */
export default function useCancellable() {
  const latest = useRef(null);
  const [state, setState] = useState({});

  useEffect(() => () => latest.current?.abort(), []);

  const run = useCallback(async (work) => {
    latest.current?.abort();
    latest.current = new AbortController();
    const { signal } = latest.current;
    setState({ running: true });
    const ended = await attempt(work(signal), isMonitorError).catch(reportBug);
    if (!signal.aborted) setState({ ...ended });
  }, []);

  const reset = useCallback(() => {
    latest.current?.abort();
    setState({});
  }, []);
  return { ...state, run, reset };
}
