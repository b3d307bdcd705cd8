import { EMPTY_MAC, parseMac } from "@/src/utils/network/address";

/** What the lines that a monitor sends unasked say. */
export const NOTICES = {
  INFO0: { power: "off" },
  INFO1: { power: "on", underWay: true },
  INFO2: { power: "off", underWay: true },
  INFO7: { overheating: true },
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
