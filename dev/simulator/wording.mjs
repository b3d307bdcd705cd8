import { lists } from "./faults.mjs";

const ENDINGS = { cr: "\r", crlf: "\r\n", crnul: "\r\0", none: "" };
const PROMPT = "Optoma_PJ> ";
// IAC WILL ECHO, IAC WILL SUPPRESS-GO-AHEAD, IAC DO TERMINAL-TYPE.
const TELNET_OPTIONS = "\xff\xfb\x01\xff\xfb\x03\xff\xfd\x18";
// Holds a P and an F, to catch a client that searches lines for them.
const BANNER = "Welcome to the Optoma Flat Panel console\r\n";
const OUTSIDE_EVERY_TABLE = 255;
const INFO_GAP_MS = 5;

export const WEB_SERVER_REPLY =
  "HTTP/1.1 400 Bad Request\r\nContent-Length: 0\r\n\r\n";

export const ended = (text, faults) => text + ENDINGS[faults.ending];

export function greeting(faults) {
  return (faults.telnet ? TELNET_OPTIONS : "") + (faults.banner ? BANNER : "");
}

function spell(reading, { numbers }) {
  if (typeof reading !== "number" || numbers === "plain") return reading;
  return (numbers === "signed" ? "+" : "") + String(reading).padStart(2, "0");
}

/** The text of a reply, from what the firmware made of the command. */
export function replyText({ reply, reading }, command, faults) {
  const ok = faults.lowerCaseOk ? "Ok" : "OK";
  if (reply === "F") return reply;
  if (lists(faults.wrongKind, command)) return reply ? `${ok}1` : "P";
  if (reply) return reply;
  return (
    ok +
    spell(
      lists(faults.outOfRange, command) ? OUTSIDE_EVERY_TABLE : reading,
      faults,
    )
  );
}

/** The packets that carry a reply, each `afterMs` later than the first. */
export function replyPackets(text, infoLine, faults) {
  const info = ended(infoLine, faults);
  const line =
    (faults.info === "together" ? info : "") +
    (faults.prompt ? PROMPT : "") +
    text;
  const packets = [];
  let afterMs = 0;
  if (faults.info === "before") {
    packets.push({ text: info, afterMs });
    afterMs += INFO_GAP_MS;
  }
  if (faults.splitMs) {
    packets.push({ text: line.slice(0, -1), afterMs });
    afterMs += faults.splitMs;
  }
  const rest = faults.splitMs ? line.slice(-1) : line;
  packets.push({ text: ended(rest, faults), afterMs, completes: true });
  if (faults.duplicate) {
    afterMs += faults.duplicateMs;
    packets.push({ text: ended(text, faults), afterMs });
  }
  if (faults.info === "after") {
    packets.push({ text: info, afterMs: afterMs + INFO_GAP_MS });
  }
  return packets;
}
