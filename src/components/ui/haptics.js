import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

// Only this call follows the phone's touch-feedback setting. Both effects exist on every Android.
const feel = (effect) => performAndroidHapticsAsync(effect).catch(() => {});

export const feelTap = () => feel(AndroidHaptics.Virtual_Key);
export const feelFailure = () => feel(AndroidHaptics.Long_Press);
