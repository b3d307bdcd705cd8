import { useEffect, useState } from "react";

import { usePhoneStore } from "@/src/store/phoneStore";
import { MINUTE_MS } from "@/src/utils/time/format";

/** The time, renewed every minute and on a return to the app, since timers stop while it is away. */
export default function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setInterval(renew, MINUTE_MS);
    const unsubscribe = usePhoneStore.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
