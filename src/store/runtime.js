/**
 * What the stores work with, filled in once by `startApp`: the `services` that the
 * entry point handed in, and the panel `registry` and `savedData` built on them.
 */
export const runtime = { services: null, registry: null, savedData: null };
