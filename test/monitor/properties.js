import fc from "fast-check";

/** Options for `fc.assert`. PROPERTY_SEED and PROPERTY_RUNS widen a hunt for bugs. */
export const seeded = (numRuns) => ({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  includeErrorInReport: true,
  numRuns: Number(process.env.PROPERTY_RUNS ?? numRuns),
});

/** Any mix of the simulator's faults that should cost the user nothing but time. */
export const habits = fc.record(
  {
    ending: fc.constantFrom("crlf", "crnul", "none"),
    numbers: fc.constantFrom("padded", "signed"),
    info: fc.constantFrom("before", "after", "together"),
    tooSoon: fc.constantFrom("accept", "ignore", "refuse"),
    inStandby: fc.constantFrom("ignore", "hang"),
    splitMs: fc.constantFrom(0, 50),
    staleMs: fc.constantFrom(0, 500, 1500),
    slowSwitchMs: fc.constantFrom(0, 1400, 3000),
    lowerCaseOk: fc.boolean(),
    echo: fc.boolean(),
    prompt: fc.boolean(),
    banner: fc.boolean(),
    telnet: fc.boolean(),
    unannounced: fc.boolean(),
    closeOnPowerOff: fc.boolean(),
    singleClient: fc.boolean(),
  },
  { requiredKeys: [], noNullPrototype: true },
);
