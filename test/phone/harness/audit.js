import { format } from "node:util";

// The stack navigator looks for it, and so sets off React Native's warning.
const NOT_OURS = /^InteractionManager has been deprecated/;

const complaints = new Set();

for (const level of ["error", "warn"]) {
  console[level] = (...parts) => void complaints.add(format(...parts));
}

const TEXTS = ["RCTText", "RCTVirtualText"];

/** Notes text outside a Text in a rendered tree. A browser draws it, and Android does not. */
export function auditText(node, parent) {
  if (typeof node !== "string") {
    node?.children?.forEach((child) => auditText(child, node));
  } else if (!TEXTS.includes(parent?.type)) {
    complaints.add(`"${node}" is outside a Text`);
  }
}

/** What has gone wrong since the last call. */
export function takeComplaints() {
  const all = [...complaints].filter((text) => !NOT_OURS.test(text));
  complaints.clear();
  return all;
}
