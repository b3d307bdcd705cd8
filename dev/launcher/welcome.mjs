const POWER = {
  on: "On",
  sleep: "Display sleep",
  standby: "Active standby",
  eco: "Eco standby",
};

const block = (lines) =>
  ["", ...lines, "", "Ctrl-C stops everything.", ""]
    .map((line) => line && `  ${line}`)
    .join("\n");

export function simulatorWelcome({ appUrl, simulatorUrl, panels }) {
  return block([
    `Boardwand   ${appUrl}`,
    `Simulator   ${simulatorUrl}`,
    "",
    ...panels.map(
      ({ name, host, port, mac, power }) =>
        `${name.padEnd(12)}${host}:${port}   ${mac}   ${POWER[power]}`,
    ),
  ]);
}

export function lanWelcome({ appUrl, state }) {
  return block([
    `Boardwand   ${appUrl}`,
    "",
    "Commands go to real panels. No simulator is running.",
    state.local
      ? `This computer is ${state.address}, netmask ${state.netmask}.`
      : "This computer is on no network. Join the panels' Wi-Fi or Ethernet.",
  ]);
}
