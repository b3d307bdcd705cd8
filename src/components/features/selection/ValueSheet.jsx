import { useTranslation } from "react-i18next";

import { INPUT_ICONS } from "@/constants/inputIcons";
import { PARAMS } from "@/constants/params";
import LevelSheet from "@/src/components/features/selection/LevelSheet";
import MenuSheet from "@/src/components/layout/MenuSheet";
import useWording from "@/src/hooks/app/useWording";
import { inputsToShow } from "@/src/utils/monitors/inputs";

/** Picks the value that a parameter is to have on `monitors`. */
export default function ValueSheet({ name, monitors, onAction, onClose }) {
  const { t } = useTranslation();
  const say = useWording();
  const { kind, label, codes } = PARAMS[name];
  const setting = t(label);
  const pick = (value, subject) =>
    onAction({ type: "set", key: name, value, subject });
  const pickSetting = (value) =>
    pick(
      value,
      t("action.set.subject", { setting, value: say.value(name, value) }),
    );

  if (kind === "slider")
    return <LevelSheet name={name} onPick={pickSetting} onClose={onClose} />;

  const inputs = () =>
    [...new Set(monitors.flatMap((monitor) => inputsToShow(monitor)))].map(
      (input) => ({
        title: say.value(name, input),
        icon: INPUT_ICONS[input],
        onPress: () => pick(input, say.value(name, input)),
      }),
    );
  const options = () =>
    codes.map(({ value }) => ({
      title: say.value(name, value),
      detail: t(`optionHelp.${name}.${value}`, "") || undefined,
      onPress: () => pickSetting(value),
    }));
  return (
    <MenuSheet
      title={setting}
      items={name === "input" ? inputs() : options()}
      onClose={onClose}
    />
  );
}
