import { exportPreview } from "./exportPreview.mjs";

/** Builds the preview once for all workers, unless BOARDWAND_EXPORT names a build to reuse. */
export default async function globalSetup() {
  if (process.env.BOARDWAND_EXPORT) return undefined;
  const { folder, remove } = await exportPreview();
  process.env.BOARDWAND_EXPORT = folder;
  return remove;
}
