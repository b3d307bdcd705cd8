// Takes from Node what the phone's JavaScript lacks, before the app can find it.
import {
  AbortController,
  AbortSignal,
} from "abort-controller/dist/abort-controller";

// The entries that Metro takes, where Jest would take others.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/src"));
jest.mock("qrcode", () => require("qrcode/lib/browser"));

// React Native's own, which have no `reason` and no `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });

const INTL = [
  "Collator",
  "DateTimeFormat",
  "NumberFormat",
  "getCanonicalLocales",
];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!INTL.includes(name)) delete Intl[name];
}
delete globalThis.crypto;
// Without it react-native-get-random-values takes this for a remote debugger.
globalThis.nativeCallSyncHook = () => {};
