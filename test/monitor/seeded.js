/** Options for `fc.assert`. PROPERTY_SEED and PROPERTY_RUNS widen a hunt for bugs. */
export const seeded = (numRuns) => ({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? numRuns),
});
