import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

import { LanNetwork } from "./bridge/LanNetwork.mjs";
import { startBridge } from "./bridge/server.mjs";
import { SimulatedNetwork } from "./bridge/SimulatedNetwork.mjs";
import { spawnExpo } from "./launcher/expo.mjs";
import {
  StartError,
  USAGE,
  checkPortsFree,
  readOptions,
} from "./launcher/options.mjs";
import { lanWelcome, simulatorWelcome } from "./launcher/welcome.mjs";
import { simulatorSite } from "./page/site.mjs";
import { School } from "./simulator/School.mjs";

// Slow enough to watch the app connect and count its wake attempts.
const PANEL_TIMING = { replyMs: 30, bootMs: 7000 };
const READY_POLL_MS = 250;
const STOP_GRACE_MS = 3000;

async function simulatedWorld({ bridgePort }, appUrl) {
  const school = await School.start(PANEL_TIMING);
  const network = new SimulatedNetwork(school);
  const simulatorUrl = `http://localhost:${bridgePort}`;
  return {
    network,
    sites: [simulatorSite({ school, network, appUrl })],
    welcome: simulatorWelcome({ appUrl, simulatorUrl, panels: school.panels }),
  };
}

function realWorld(_options, appUrl) {
  const network = new LanNetwork();
  return { network, welcome: lanWelcome({ appUrl, state: network.state }) };
}

async function untilServing(url) {
  while (!(await fetch(`${url}/status`).catch(() => null)))
    await delay(READY_POLL_MS);
}

/** Resolves to the exit code once Metro has ended. All else lives in this process. */
async function run(options) {
  const { appPort, bridgePort, lan } = options;
  const appUrl = `http://localhost:${appPort}`;
  await checkPortsFree([appPort, bridgePort]);
  const { network, sites, welcome } = await (lan ? realWorld : simulatedWorld)(
    options,
    appUrl,
  );
  await startBridge({ network, sites, port: bridgePort, appPort });

  const metro = spawnExpo(
    ["start", "--web", "--localhost", "--port", String(appPort)],
    {
      env: {
        EXPO_PUBLIC_BRIDGE_PORT: String(bridgePort),
        EXPO_PUBLIC_BRIDGE_NETWORK: network.name,
      },
      stdio: ["ignore", "inherit", "inherit"],
    },
  );
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => {
      metro.kill();
      setTimeout(() => metro.kill("SIGKILL"), STOP_GRACE_MS);
    });
  }
  process.on("exit", () => metro.kill());
  untilServing(appUrl).then(() => console.log(welcome));

  const [code] = await once(metro, "exit");
  return metro.killed ? 0 : (code ?? 1);
}

try {
  const options = readOptions(process.argv.slice(2), process.env);
  if (options.help) console.log(USAGE);
  else process.exit(await run(options));
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
