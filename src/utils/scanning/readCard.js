import { decode as decodeJpeg } from "jpeg-js";
import { decodeQRBatch } from "qr/decode.js";

import { isMonitorLink } from "@/src/utils/inventory/link";
import ScanError from "@/src/utils/scanning/ScanError";

// In pixels. Most photos read at the first size, and time grows with the area.
const LONG_SIDES = [1000, 1600];

const SEARCH = {
  // The defaults give up within one frame of a live camera.
  effort: Infinity,
  timeLimit: Infinity,
  // A foreign code may name an encoding that the phone lacks, and would then count as no code.
  textDecoder: (bytes) => new TextDecoder().decode(bytes),
};

/** The widths at which to search a photo, none of them above its own. */
function widthsFor({ width, height }) {
  const scales = LONG_SIDES.map((side) =>
    Math.min(1, side / Math.max(width, height)),
  );
  return new Set(scales.map((scale) => Math.ceil(width * scale)));
}

async function codesIn(jpeg) {
  // Without `useTArray` it needs Node's Buffer.
  const image = decodeJpeg(jpeg, { useTArray: true, formatAsRGBA: false });
  const [results] = await decodeQRBatch([image], { ...SEARCH, maxSize: image });
  return [...new Set(results.filter((result) => typeof result === "string"))];
}

/** The link on the one room card in a photo. Throws a ScanError. */
export async function readCard(photo) {
  let problem = "noCode";
  for (const width of widthsFor(photo)) {
    const codes = await codesIn(await photo.jpeg(width));
    const links = codes.filter(isMonitorLink);
    // Cards are printed six to a sheet, and a guess would open the wrong room.
    if (links.length > 1) throw new ScanError("severalCards");
    if (links.length === 1) return links[0];
    if (codes.length > 0) problem = "foreignCode";
  }
  throw new ScanError(problem);
}
