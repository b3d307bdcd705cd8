/** A locally administered MAC that ends in the host's number: 192.168.1.40 has 02:00:5E:10:00:28. */
function macFor(host, adapter) {
  const [, , subnet, number] = host.split(".").map(Number);
  return [0x02, 0x00, 0x5e, adapter, (subnet + 255) % 256, number]
    .map((byte) => byte.toString(16).padStart(2, "0").toUpperCase())
    .join(":");
}

/** What a panel at this address says of itself, unless it is told otherwise. */
export function identityAt(host) {
  const mac = macFor(host, 0x10);
  return {
    name: host,
    group: null,
    host,
    port: 23,
    deviceId: 0,
    mac,
    wifiMac: macFor(host, 0x20),
    deviceType: 2,
    model: "SIM3652",
    serial: `SIM${mac.replaceAll(":", "").slice(-6)}`,
    firmware: "C01.07",
    hours: 1284,
    dhcp: false,
  };
}
