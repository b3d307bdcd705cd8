import { useCallback, useEffect, useState } from "react";

import Errand from "@/src/store/Errand";

/** An errand that ends with its component: `{ running, value, error, run, reset }`. */
export default function useErrand() {
  const [errand] = useState(() => new Errand());
  const [state, setState] = useState({});

  useEffect(() => () => errand.cancel(), [errand]);

  const run = useCallback(
    async (work) => {
      setState({ running: true });
      const outcome = await errand.run(work);
      if (outcome) setState(outcome);
      return outcome;
    },
    [errand],
  );
  const reset = useCallback(() => {
    errand.cancel();
    setState({});
  }, [errand]);
  return { ...state, run, reset };
}
