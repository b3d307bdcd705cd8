import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

const TAG = "boardwand";
let holders = 0;

// Both calls fail only when there is no activity, and so no screen to keep on.
const hold = () => activateKeepAwakeAsync(TAG).catch(() => {});
const release = () => deactivateKeepAwake(TAG).catch(() => {});

/** Keeps the screen on while mounted: a screen timeout counts as leaving the app. */
export default function StayAwake() {
  useEffect(() => {
    holders += 1;
    // A destroyed activity leaves its tag behind, and Expo lights a new window only for a first tag.
    release();
    hold();
    return () => {
      holders -= 1;
      if (holders === 0) release();
    };
  }, []);
  return null;
}
