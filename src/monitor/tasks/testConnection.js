import { isLinkFailure, tolerate } from "@/src/monitor/MonitorError";
import Remote from "@/src/monitor/Remote";

// Newer models' manuals give this port as well as 23.
const OTHER_PORT = 4023;

async function describe(remote) {
  const { port, deviceId } = remote.monitor;
  const report = { port, deviceId, power: await remote.read("power") };
  const addFacts = async () => {
    report.mac = await remote.identify();
    report.otherPanel = Boolean(
      report.mac && remote.monitor.mac && remote.otherMac,
    );
    report.model = await remote.read("model");
    report.standby = await remote.read("standby");
  };
  // It has answered, and that is what was being tested.
  await addFacts().catch(tolerate(isLinkFailure));
  return report;
}

/**
 * Tries an address as entered, then the other port and device ID that these panels use.
 * Gives what worked and what the monitor told, or throws the first failure.
 */
export async function testConnection(registry, entered, signal) {
  const deviceIds = entered.deviceId === 0 ? [0, 1] : [entered.deviceId];
  let firstFailure;
  for (const port of new Set([entered.port, OTHER_PORT])) {
    for (const deviceId of deviceIds) {
      try {
        const remote = new Remote(
          registry,
          { ...entered, port, deviceId },
          signal,
        );
        remote.panel.startAfresh();
        return await registry.withSocket(remote.monitor, signal, () =>
          describe(remote),
        );
      } catch (error) {
        if (!isLinkFailure(error)) throw error;
        firstFailure ??= error;
        // A panel that greets and then ignores this ID looks like another kind of device.
        if (!["silent", "notMonitor"].includes(error.code)) break;
      }
    }
  }
  throw firstFailure;
}
