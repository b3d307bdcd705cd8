import TaskSheet from "@/src/components/features/power/TaskSheet";
import StillHereSheet from "@/src/components/features/rooms/StillHereSheet";
import IncomingLink from "@/src/components/features/sharing/IncomingLink";
import { useRoomStore } from "@/src/store/roomStore";
import { useTaskStore } from "@/src/store/taskStore";

/** The sheets that belong to no one screen. */
export default function Interruptions() {
  const asking = useRoomStore((room) => room.waiting !== null);
  const hasTask = useTaskStore((task) => task.action !== null);
  return (
    <>
      {asking && <StillHereSheet />}
      {hasTask && <TaskSheet />}
      <IncomingLink />
    </>
  );
}
