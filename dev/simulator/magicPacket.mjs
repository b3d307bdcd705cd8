import { Buffer } from "node:buffer";

const MAGIC_PACKET = /^F{12}([0-9A-F]{12})\1{15}$/;

/** The MAC that a Wake-on-LAN packet calls for, or null for any other bytes. */
export function macOfMagicPacket(bytes) {
  const match = MAGIC_PACKET.exec(
    Buffer.from(bytes).toString("hex").toUpperCase(),
  );
  return match && match[1].match(/../g).join(":");
}
