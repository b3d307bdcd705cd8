import { memo } from "react";
import { PARAMS } from "@/constants/params";
import ParamControl from "@/src/components/features/params/ParamControl";
import useParam from "@/src/hooks/control/useParam";
import { useSessionStore } from "@/src/store/sessionStore";

/** The control for one of the active monitor's parameters. */
export default memo(function LiveParam({ name, ...look }) {
  const unset = useSessionStore(
    ({ chosen }) => !PARAMS[name].readable && !chosen[name],
  );
  const reported = useSessionStore((session) => session.reported[name]);
  return (
    <ParamControl
      {...{ name, unset, reported }}
      {...useParam(name)}
      {...look}
    />
  );
});
