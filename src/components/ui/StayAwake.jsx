import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while mounted: a screen timeout counts as leaving the app. */
export default function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
