import { usePhoneStore } from "@/src/store/phoneStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { startTask } from "@/src/store/taskStore";

/** Gives props for a button that starts Power On or a preset. Neither needs a connection. */
export default function useTaskButton() {
  const local = usePhoneStore((phone) => phone.local);
  const stranger = useSessionStore((session) => session.strangerMac !== null);
  return (action) => ({
    disabled: !local || stranger,
    onPress: () => startTask(action),
  });
}
