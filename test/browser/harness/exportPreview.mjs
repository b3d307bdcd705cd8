import { once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { spawnExpo } from "../../../dev/launcher/expo.mjs";

// Expo exports only into a folder of the project.
const EXPORTS = fileURLToPath(new URL("../../../dev/dist", import.meta.url));

/**
 * Builds the preview into a new folder, so that runs side by side do not collide,
 * unless BOARDWAND_EXPORT names a build to reuse.
 */
export async function exportPreview() {
  const reused = process.env.BOARDWAND_EXPORT;
  if (reused) return { folder: reused, remove() {} };

  await mkdir(EXPORTS, { recursive: true });
  const folder = await mkdtemp(path.join(EXPORTS, "run-"));
  const remove = () => rm(folder, { recursive: true, force: true });

  const expo = spawnExpo(["export", "-p", "web", "--output-dir", folder], {
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [expo.stdout, expo.stderr])
    stream.on("data", (text) => (output += text));
  const [code] = await once(expo, "close");
  if (code !== 0) {
    await remove();
    throw new Error(`The preview did not build:\n${output}`);
  }
  return { folder, remove };
}
