import TaskSheet from "@/src/components/features/power/TaskSheet";
import IncomingLink from "@/src/components/features/sharing/IncomingLink";
import { useTaskStore } from "@/src/store/taskStore";

/** The sheets that belong to no one screen. */
export default function Interruptions() {
  const hasTask = useTaskStore((task) => task.action !== null);
  return (
    <>
      {hasTask && <TaskSheet />}
      <IncomingLink />
    </>
  );
}
