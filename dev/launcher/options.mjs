import { once } from "node:events";
import net from "node:net";

const DEFAULT_PORT = 8081;
// The bridge takes the port after the app's.
const PORTS = { min: 1024, max: 65534 };

export const USAGE = `Usage: npm run dev [-- --lan]

  --lan   Control real panels on this computer's network, with no simulator.
  PORT    Environment variable: the app's port (${DEFAULT_PORT}). The next port is used too.`;

/** A mistake that the user can put right, shown without a stack trace. */
export class StartError extends Error {}

export function readOptions(args, env) {
  const unknown = args.find((arg) => !["--lan", "--help", "-h"].includes(arg));
  if (unknown !== undefined)
    throw new StartError(`Unknown option "${unknown}".\n\n${USAGE}`);
  // npm keeps a flag that comes before "--" for itself, and passes it on this way.
  if (env.npm_config_lan && !args.includes("--lan")) {
    throw new StartError('Put "--" before the option: npm run dev -- --lan');
  }

  const text = env.PORT?.trim() || String(DEFAULT_PORT);
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < PORTS.min || port > PORTS.max) {
    throw new StartError(
      `PORT must be a number from ${PORTS.min} to ${PORTS.max}, not "${text}".`,
    );
  }
  return {
    help: args.includes("--help") || args.includes("-h"),
    lan: args.includes("--lan"),
    appPort: port,
    bridgePort: port + 1,
  };
}

/** Dials the port, since macOS and Windows let a test bind succeed beside a wildcard listener. */
async function isListening(port, host) {
  const socket = net.connect(port, host);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function checkPortsFree(ports) {
  const checks = ports.flatMap((port) =>
    ["127.0.0.1", "::1"].map(
      async (host) => (await isListening(port, host)) && port,
    ),
  );
  const busy = (await Promise.all(checks)).find(Boolean);
  if (busy) {
    throw new StartError(
      `Port ${busy} is in use, and the preview needs ${ports.join(" and ")}. ` +
        "Stop the program that has it, or set PORT to the first of two free ports.",
    );
  }
}
