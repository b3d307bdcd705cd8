import { DEFAULT_PORT, FIELDS, formReader } from "@/src/utils/monitors/fields";

const PORT = FIELDS.port(DEFAULT_PORT);

const readFields = formReader({
  name: FIELDS.name,
  host: FIELDS.address,
  port: PORT,
  mac: FIELDS.mac,
  group: FIELDS.label,
  deviceId: FIELDS.deviceId,
  wakeAddress: FIELDS.optionalAddress(null),
  note: FIELDS.note,
});

/**
 * Reads a monitor's fields from text, whether typed, imported or linked. A field that
 * is left out counts as blank. Gives `{ values }`, or `{ errors }` by field.
 */
export function readDraft(draft) {
  const [, host, suffix] = /^([^:]*):([\s\d]*)$/.exec(draft.host ?? "") ?? [];
  if (!suffix?.trim())
    return readFields({ ...draft, host: host ?? draft.host });

  // "address:port" overrules the prefilled port, but not one that was chosen.
  const result = readFields({ ...draft, host, port: suffix });
  if (result.errors) {
    const { port, ...errors } = result.errors;
    return { errors: port ? { host: port, ...errors } : errors };
  }
  const chosen = PORT.safeParse(draft.port).data;
  const differs = ![DEFAULT_PORT, result.values.port].includes(chosen);
  return differs ? { errors: { port: "twoPorts" } } : result;
}

/** A draft's `{ host, port, deviceId }` whatever its other fields hold, or `{}` while they are not valid. */
export function readAddress({ host, port, deviceId }) {
  const { values } = readDraft({ name: "any", host, port, deviceId });
  return values
    ? { host: values.host, port: values.port, deviceId: values.deviceId }
    : {};
}

/** The editor's text for a monitor, or for a new one. */
export const draftOf = (monitor = {}) => ({
  name: monitor.name ?? "",
  host: monitor.host ?? "",
  port: String(monitor.port ?? DEFAULT_PORT),
  mac: monitor.mac ?? "",
  group: monitor.group ?? "",
  deviceId: String(monitor.deviceId ?? 0),
  wakeAddress: monitor.wakeAddress ?? "",
  note: monitor.note ?? "",
});
