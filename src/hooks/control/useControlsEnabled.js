import { useSessionStore } from "@/src/store/sessionStore";

/** Whether the session takes commands. A quick reconnect keeps its values, and queues taps. */
export const takesCommands = ({ status, values, otherMac }) =>
  !otherMac &&
  (status === "connected" ||
    (status === "connecting" && values.power !== null));

/** Whether the controls of a monitor that is on can be used. */
export default function useControlsEnabled() {
  return useSessionStore(
    (session) => takesCommands(session) && session.values.power !== "off",
  );
}
