import ParamControl from "@/src/components/features/params/ParamControl";
import useParam from "@/src/hooks/control/useParam";

/** The control for one of the active monitor's parameters. */
export default function LiveParam({ name }) {
  return <ParamControl name={name} {...useParam(name)} />;
}
