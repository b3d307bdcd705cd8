import { useEffect, useState } from "react";

import Errand from "@/src/store/Errand";
import { whenInRoom } from "@/src/store/roomStore";
import { perform } from "@/src/store/visits";

/** `press(name)` sends a menu key after those before it. `error` is the latest key's failure. */
export default function useMenuKeys(monitor) {
  const [error, setError] = useState(null);
  const [unsent] = useState(() => new Set());

  useEffect(
    () => () => unsent.forEach((errand) => errand.cancel()),
    [unsent, monitor.id],
  );

  async function send(name) {
    const errand = new Errand();
    unsent.add(errand);
    const outcome = await errand.run((signal) =>
      perform(monitor, { type: "menuKey", name }, signal),
    );
    unsent.delete(errand);
    setError(outcome?.error);
  }

  return { error, press: (name) => whenInRoom(() => send(name)) };
}
