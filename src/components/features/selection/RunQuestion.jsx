import Targets from "@/src/components/features/selection/Targets";
import WakeWarning from "@/src/components/features/selection/WakeWarning";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import useListWording from "@/src/hooks/list/useListWording";
import useStartRun from "@/src/hooks/list/useStartRun";

/** The question before an action changes the selected panels. */
export default function RunQuestion({ action, monitors, onClose }) {
  const { actionName, question } = useListWording();
  const start = useStartRun();
  return (
    <ConfirmSheet
      title={question(action, monitors.length)}
      confirmText={actionName(action)}
      onConfirm={() => start(action)}
      onClose={onClose}
    >
      <Targets monitors={monitors} />
      {action.type === "powerOff" && <WakeWarning monitors={monitors} />}
    </ConfirmSheet>
  );
}
