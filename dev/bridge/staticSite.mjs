import { readFile } from "node:fs/promises";
import path from "node:path";

const TYPES = {
  ".css": "text/css; charset=utf-8",
  ".html": "text/html; charset=utf-8",
  ".ico": "image/x-icon",
  ".js": "text/javascript; charset=utf-8",
  ".png": "image/png",
  ".svg": "image/svg+xml",
  ".ttf": "font/ttf",
};

/** A site for startBridge that serves the files of `folder` under `prefix`. */
export function staticSite(folder, prefix = "/") {
  const root = path.resolve(folder) + path.sep;
  return {
    async get(urlPath) {
      if (!urlPath.startsWith(prefix)) return null;
      const file = path.join(
        root,
        urlPath.slice(prefix.length) || "index.html",
      );
      if (!file.startsWith(root)) return null;
      const body = await readFile(file).catch(() => null);
      return (
        body && {
          type: TYPES[path.extname(file)] ?? "application/octet-stream",
          body,
        }
      );
    },
  };
}
