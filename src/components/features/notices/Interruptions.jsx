import TaskSheet from "@/src/components/features/power/TaskSheet";
import ScanSheet from "@/src/components/features/scanning/ScanSheet";
import IncomingLink from "@/src/components/features/sharing/IncomingLink";
import PrintingSheet from "@/src/components/features/sharing/PrintingSheet";
import { useRoomStore } from "@/src/store/roomStore";
import { useTaskStore } from "@/src/store/taskStore";

/** The sheets that belong to no one screen. */
export default function Interruptions() {
  const hasTask = useTaskStore((task) => task.action !== null);
  // An offer to finish a preset waits until the user has said which room this is.
  const inDoubt = useRoomStore((room) => room.inDoubt);
  return (
    <>
      {hasTask && !inDoubt && <TaskSheet />}
      <ScanSheet />
      <IncomingLink />
      <PrintingSheet />
    </>
  );
}
