const flag = (label) => ({ label, kind: "flag", normal: false });
const amount = (label) => ({ label, kind: "amount", normal: 0 });
const opcodes = (label) => ({ label, kind: "opcodes", normal: [] });
const choice = (label, ...options) => ({
  label,
  kind: "choice",
  normal: options[0],
  options,
});

/** Every way that a panel can misbehave, under the headings of the simulator's page. */
export const FAULT_GROUPS = {
  Replies: {
    ending: choice("Line ending", "cr", "crlf", "crnul", "none"),
    numbers: choice("Numbers (3, 03, +03)", "plain", "padded", "signed"),
    info: choice(
      "INFO line with each reply",
      "never",
      "before",
      "after",
      "together",
    ),
    lowerCaseOk: flag("Writes Ok for OK"),
    prompt: flag("Puts a prompt before replies"),
    echo: flag("Echoes commands"),
    banner: flag("Greets with a banner"),
    telnet: flag("Opens with Telnet options"),
    duplicate: flag("Sends each reply twice"),
    lossPercent: amount("Loses replies (%)"),
    lateReplies: flag("Sends an unsent reply on the next connection"),
  },
  Timing: {
    tooSoon: choice(
      "Commands under 200 ms apart",
      "accept",
      "ignore",
      "refuse",
    ),
    splitMs: amount("Last character comes late (ms)"),
    duplicateMs: amount("A second copy comes late (ms)"),
    slowSwitchMs: amount("Power and input take (ms)"),
    staleMs: amount("Reads its old state for (ms)"),
    shutdownMs: amount("Still reads on as it shuts down for (ms)"),
  },
  Commands: {
    refuse: opcodes("Refuses opcodes"),
    ignore: opcodes("Ignores opcodes"),
    noEffect: opcodes("Accepts and does not carry out"),
    dropOn: opcodes("Closes on, and does not carry out"),
    wrongKind: opcodes("Wrong kind of reply to"),
    outOfRange: opcodes("Value outside the table for"),
    zeroMac: flag("Reports an all-zero MAC"),
  },
  Power: {
    inStandby: choice("Other commands in standby", "refuse", "ignore", "hang"),
    closeOnPowerOff: flag("Closes on Power Off, with no reply"),
    unannounced: flag("Changes power with no INFO line"),
    overheating: flag("Overheats"),
  },
  Connection: {
    silent: flag("Stays connected and never answers"),
    dropOnConnect: flag("Accepts connections and drops them"),
    refuseConnections: flag("Refuses connections"),
    singleClient: flag("Takes only one client"),
    newestClient: flag("Drops its client for a newer one"),
    flood: flag("Sends bytes without end"),
    notMonitor: flag("Is a web server, not a monitor"),
    closeAfter: amount("Closes after this many replies"),
  },
};

const FAULTS = new Map(Object.values(FAULT_GROUPS).flatMap(Object.entries));

export const NO_FAULTS = Object.freeze(
  Object.fromEntries([...FAULTS].map(([name, { normal }]) => [name, normal])),
);

const ACCEPTS = {
  flag: (value) => typeof value === "boolean",
  amount: (value) => Number.isFinite(value) && value >= 0,
  opcodes: Array.isArray,
  choice: (value, { options }) => options.includes(value),
};

/** Throws on a misspelt fault, which would let a test pass against a healthy panel. */
export function checkFaults(faults) {
  for (const [name, value] of Object.entries(faults)) {
    const fault = FAULTS.get(name);
    if (!fault || !ACCEPTS[fault.kind](value, fault)) {
      throw new Error(`No such fault: ${name} = ${JSON.stringify(value)}`);
    }
  }
}

/** An entry is an opcode (81, "04") or an opcode with its value ("555 2"). */
export function lists(entries, { opcode, value }) {
  return entries.some(
    (entry) =>
      Number(entry) === Number(opcode) || entry === `${opcode} ${value}`,
  );
}
