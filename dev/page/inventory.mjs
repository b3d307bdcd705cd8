import Papa from "papaparse";

export function monitorLink({ name, host, port, mac, group }) {
  const fields = { name, ip: host, port, mac: mac.replaceAll(":", ""), group };
  const query = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`);
  return `boardwand://monitor?${query.join("&")}`;
}

/** A browser cannot open boardwand:// links, so the preview takes them in its hash. */
export const previewLink = (appUrl, link) =>
  `${appUrl}/#link=${encodeURIComponent(link)}`;

export function monitorsCsv(panels) {
  const csv = Papa.unparse({
    fields: ["name", "ip", "port", "mac", "group"],
    data: panels.map(({ name, host, port, mac, group }) => [
      name,
      host,
      port,
      mac,
      group,
    ]),
  });
  return `${csv}\r\n`;
}
