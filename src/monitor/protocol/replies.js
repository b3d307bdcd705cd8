import { EMPTY_MAC, parseMac } from "@/src/utils/network/address";

/** What the lines that a monitor sends unasked say. */
export const NOTICES = {
  INFO0: { name: "inStandby", power: "off" },
  INFO1: { name: "warmingUp", power: "on" },
  INFO2: { name: "coolingDown", power: "off" },
  INFO7: { name: "overheating" },
};

function decodeValue(spec, text) {
  if (spec.kind === "text") return text || null;
  if (spec.kind === "mac") {
    const mac = parseMac(text);
    return mac === EMPTY_MAC ? null : mac;
  }
  if (!/^[+-]?\d+$/.test(text)) return null;
  const number = Number(text);
  if (spec.codes)
    return spec.codes.find(({ read }) => read === number)?.value ?? null;
  return number >= spec.min && number <= spec.max ? number : null;
}

/** What a reply means for its command: `{ value }`, or `{ problem }` and never a guess. */
export function decodeReply(command, reply) {
  if (reply === "F") return { value: null, problem: "refused" };
  if (command.type !== "query") {
    if (reply === "P") return { value: command.value };
  } else if (reply.startsWith("OK")) {
    const value = decodeValue(command.spec, reply.slice(2).trim());
    if (value !== null) return { value };
  }
  return { value: null, problem: "unreadable" };
}

/** Whether one more digit would make the reply another value that the query can have. */
export const mayBeCutShort = (query, reply) =>
  [..."0123456789"].some((digit) => !decodeReply(query, reply + digit).problem);
