import { runAction } from "@/src/monitor/tasks/runAction";

import { finish } from "./clock";
import { recordOf, school, WAKE_OPTIONS } from "./support";

export const DEAD = { power: "eco", bootMs: 1_000_000 };
export const times = (count, options = {}) => Array(count).fill(options);

/** A panel for each of `rooms`. `run` gives each one's `outcome`, `code` and time in `ms`. */
export function building(rooms) {
  const { lan, registry } = school();
  const controller = new AbortController();
  const monitors = rooms.map(({ saved, ...options }, index) => {
    const host = `192.168.${1 + Math.floor(index / 200)}.${1 + (index % 200)}`;
    return recordOf(lan.add({ host, ...options }), saved);
  });
  const findings = [];
  registry.on(
    "finding",
    (monitor, finding) => (findings[monitors.indexOf(monitor)] = finding),
  );

  async function start(action) {
    const startedAt = Date.now();
    const results = [];
    await runAction(registry, monitors, action, {
      ...WAKE_OPTIONS,
      signal: controller.signal,
      onResult(monitor, { outcome, error }) {
        const [code, ms] = [error?.code ?? outcome, Date.now() - startedAt];
        results[monitors.indexOf(monitor)] = { outcome, code, ms };
      },
    });
    return results;
  }
  return {
    ...{ lan, registry, monitors, findings, start },
    run: async (action) => (await finish(start(action))).value,
    cancel: () => controller.abort(),
  };
}
