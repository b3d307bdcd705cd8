export const MAX_MONITORS = 2000;
const MAX_MEGABYTES = 1;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

export const TOO_MANY = { code: "tooMany", limit: MAX_MONITORS };
export const TOO_BIG = { code: "tooBig", megabytes: MAX_MEGABYTES };
