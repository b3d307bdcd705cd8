import { startBridge } from "../../../dev/bridge/server.mjs";
import { SimulatedNetwork } from "../../../dev/bridge/SimulatedNetwork.mjs";
import { staticSite } from "../../../dev/bridge/staticSite.mjs";
import { simulatorSite } from "../../../dev/page/site.mjs";
import { School } from "../../../dev/simulator/School.mjs";

const SIMULATOR_PATH = "/simulator/";

/** Serves an exported preview, with a bridge and a school of its own, on a free port. */
export async function startStage(folder, schoolOptions) {
  const school = await School.start(schoolOptions);
  const network = new SimulatedNetwork(school);
  const dials = [];
  const datagrams = [];
  network.on("dial", (dial) => dials.push(dial));
  network.on("datagram", (datagram) => datagrams.push(datagram));

  const bridge = await startBridge({
    network,
    sites: [
      simulatorSite({ school, network, prefix: SIMULATOR_PATH }),
      staticSite(folder),
    ],
  });
  const url = `http://127.0.0.1:${bridge.port}`;

  return {
    url,
    simulatorUrl: url + SIMULATOR_PATH,
    school,
    network,
    dials,
    datagrams,
    async stop() {
      await bridge.stop();
      await school.stop();
    },
  };
}
