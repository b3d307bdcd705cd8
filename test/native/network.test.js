import { phone } from "./doubles/phone";
import { settle } from "./helpers";

import { createNetwork } from "@/src/device/network";

const ON_WIFI = {
  local: true,
  address: "192.168.1.20",
  netmask: "255.255.255.0",
};
const NO_ADDRESS = { address: null, netmask: null, pinWifi: false };

let network;
beforeEach(async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  network = createNetwork();
  await network.read();
  await settle();
});

describe("read", () => {
  test.each([
    ["Wi-Fi", {}, { ...ON_WIFI, pinWifi: false }],
    [
      "Wi-Fi without internet",
      { type: "cellular" },
      { ...ON_WIFI, pinWifi: true },
    ],
    [
      "a VPN over Wi-Fi",
      { type: "vpn" },
      { ...ON_WIFI, pinWifi: true, vpn: true },
    ],
    [
      "Ethernet",
      { type: "ethernet", wifi: null, ethernet: "10.0.0.5" },
      {
        local: true,
        address: "10.0.0.5",
        netmask: "255.255.255.0",
        pinWifi: false,
      },
    ],
    [
      "Ethernet and Wi-Fi",
      { type: "ethernet", ethernet: "10.0.0.5" },
      { ...ON_WIFI, pinWifi: true },
    ],
    [
      "a VPN alone",
      { type: "vpn", wifi: null },
      { local: true, ...NO_ADDRESS, vpn: true },
    ],
    [
      "an unknown network",
      { type: "unknown", wifi: null },
      { local: true, ...NO_ADDRESS },
    ],
    [
      "mobile data",
      { type: "cellular", wifi: null },
      { local: false, ...NO_ADDRESS },
    ],
    [
      "Wi-Fi with no lease",
      { type: "cellular", wifi: "0.0.0.0" },
      { local: false, ...NO_ADDRESS },
    ],
    ["nothing", { type: "none", wifi: null }, { local: false, ...NO_ADDRESS }],
  ])("on %s", async (_name, radios, expected) => {
    phone.radios.change(radios);
    expect(await network.read()).toEqual({ vpn: false, ...expected });
  });

  test("sees a Wi-Fi that was joined with no event", async () => {
    phone.radios.change({ type: "cellular", wifi: null });
    expect(await network.read()).toMatchObject({ local: false });
    phone.radios.change({ wifi: "192.168.1.20" });
    expect(await network.read()).toMatchObject(ON_WIFI);
  });

  test("sees a default network that changed while the app was away", async () => {
    Object.assign(phone.radios, { type: "none", wifi: null });
    expect(await network.read()).toMatchObject({ local: false });
  });

  test("having pinned once, pins whenever Wi-Fi is up", async () => {
    phone.radios.change({ type: "cellular" });
    await network.read();
    phone.radios.change({ wifi: null });
    expect(await network.read()).toMatchObject({ pinWifi: false });
    phone.radios.change({ type: "wifi", wifi: "192.168.2.20" });
    expect(await network.read()).toMatchObject({ pinWifi: true });
  });

  test("32 at once cost what one does", async () => {
    phone.radios.reads = 0;
    await Promise.all(Array.from({ length: 32 }, () => network.read()));
    expect(phone.radios.reads).toBe(2);
  });

  test("blocks nothing when Android does not answer, and recovers", async () => {
    phone.radios.broken = true;
    expect(await network.read()).toEqual({
      local: true,
      ...NO_ADDRESS,
      vpn: false,
    });
    phone.radios.broken = false;
    expect(await network.read()).toMatchObject(ON_WIFI);
  });

  test("probes nothing on the internet", async () => {
    await network.read();
    expect(global.fetch).not.toHaveBeenCalled();
  });
});

describe("subscribe", () => {
  function watch() {
    const seen = [];
    const stop = network.subscribe(async () => {
      // Bounded, so that a loop fails the test and does not hang it.
      if (seen.length < 20) seen.push((await network.read()).local);
    });
    return { seen, stop };
  }

  test("a listener that reads is called once for each change, until it leaves", async () => {
    const { seen, stop } = watch();
    await settle();
    phone.radios.change({ type: "none", wifi: null });
    await settle();
    expect(seen).toEqual([true, false]);

    phone.radios.change({ type: "wifi", wifi: "192.168.1.20" });
    stop();
    await settle();
    expect(seen).toEqual([true, false]);
  });

  test("a change during a read is not answered with that read", async () => {
    const { seen } = watch();
    await settle();
    const stale = network.read();
    phone.radios.change({ type: "none", wifi: null });
    expect(await stale).toMatchObject({ local: true });
    await settle();
    expect(seen.at(-1)).toBe(false);
  });
});
