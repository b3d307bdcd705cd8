import { usePhoneStore } from "@/src/store/phoneStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { startTask } from "@/src/store/taskStore";

/** Gives props for a button that starts Power On or a preset. Neither needs a connection. */
export default function useTaskButton() {
  const local = usePhoneStore((phone) => phone.local);
  const otherPanel = useSessionStore((session) => session.otherMac !== null);
  return (action) => ({
    disabled: !local || otherPanel,
    onPress: () => startTask(action),
  });
}
