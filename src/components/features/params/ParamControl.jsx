import { useState } from "react";
import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import { PARAMS } from "@/constants/params";
import PickerSheet from "@/src/components/layout/PickerSheet";
import CardRow from "@/src/components/ui/CardRow";
import LevelSlider from "@/src/components/ui/LevelSlider";
import useWording from "@/src/hooks/app/useWording";

/**
 * A slider, switch or picker, as the parameter's row in the table says. `reported` is the
 * choice that the monitor says it has. Other props go to a slider.
 */
export default function ParamControl({
  name,
  monitor,
  options = PARAMS[name].options,
  icon = PARAMS[name].icon,
  value,
  reported,
  disabled,
  onChange,
  onSlide = onChange,
  ...slider
}) {
  const { t } = useTranslation();
  const say = useWording();
  const [picking, setPicking] = useState(false);
  if (picking && disabled) setPicking(false);
  const { kind, label, readable, min, max } = PARAMS[name];
  const title = t(label);
  const tag = readable ? undefined : t("control.notRead");

  if (kind === "slider") {
    return (
      <LevelSlider
        label={title}
        {...{ tag, min, max, value, disabled, onSlide, onChange }}
        {...slider}
      />
    );
  }
  const row = { title, icon, tag, disabled };
  if (kind === "toggle") {
    return (
      <CardRow
        {...row}
        role="switch"
        checked={value === true}
        value={value === null && UNKNOWN}
        onPress={() => onChange(!value)}
      />
    );
  }

  const choice = (option) => ({
    value: option,
    title: say.value(name, option, monitor),
    detail: t(`optionHelp.${name}.${option}`, "") || undefined,
    tag: option === reported && t("advanced.reportedTag"),
  });
  return (
    <>
      <CardRow
        {...row}
        value={say.value(name, value, monitor)}
        detail={
          reported &&
          t("advanced.reported", { value: say.value(name, reported) })
        }
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={title}
          choices={options.map(choice)}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
