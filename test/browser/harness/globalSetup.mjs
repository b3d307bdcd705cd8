import { exportPreview } from "./exportPreview.mjs";

/** Builds the preview once for all workers. */
export default async function globalSetup() {
  const { folder, remove } = await exportPreview();
  process.env.BOARDWAND_EXPORT = folder;
  return remove;
}
