import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has TalkBack say a message when it appears, which a live region does not. */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
