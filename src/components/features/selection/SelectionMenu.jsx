import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { INPUT_ICONS } from "@/constants/inputIcons";
import DeleteSheet from "@/src/components/features/list/DeleteSheet";
import MenuSheet from "@/src/components/layout/MenuSheet";
import useWording from "@/src/hooks/app/useWording";
import useDocuments from "@/src/hooks/inventory/useDocuments";
import { stopSelecting } from "@/src/store/listStore";
import { deleteMonitors } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { inputsToShow } from "@/src/utils/monitors/inputs";

/** The rarer actions on a selection. `onAction` gets those that still need the user's yes. */
export default function SelectionMenu({ monitors, onAction, onClose }) {
  const { t } = useTranslation();
  const say = useWording();
  const navigation = useNavigation();
  const documents = useDocuments();
  const presets = useSavedStore((saved) => saved.prefs.presets);
  const [step, setStep] = useState("menu");
  const ids = monitors.map(({ id }) => id);

  const closeAnd =
    (act, ...details) =>
    () => {
      onClose();
      act(...details);
    };
  const choice = (action, icon, detail) => ({
    title: action.subject,
    icon,
    detail,
    onPress: closeAnd(onAction, action),
  });

  if (step === "delete") {
    return (
      <DeleteSheet
        monitors={monitors}
        onConfirm={() => deleteMonitors(ids).then(stopSelecting)}
        onClose={onClose}
      />
    );
  }
  if (step === "input") {
    const inputs = [
      ...new Set(monitors.flatMap((monitor) => inputsToShow(monitor))),
    ];
    const items = inputs.map((input) =>
      choice(
        { type: "input", input, subject: say.value("input", input) },
        INPUT_ICONS[input],
      ),
    );
    return (
      <MenuSheet
        key={step}
        title={t("action.input.name")}
        items={items}
        onClose={onClose}
      />
    );
  }
  if (step === "preset") {
    const items = presets.map((preset) =>
      choice(
        { type: "preset", preset, subject: preset.name },
        "play-outline",
        say.preset(preset),
      ),
    );
    return (
      <MenuSheet
        key={step}
        title={t("action.preset.name")}
        items={items}
        onClose={onClose}
      />
    );
  }

  const noPresets = presets.length === 0 && {
    disabled: true,
    detail: t("selection.noPresets"),
  };
  const items = [
    {
      title: t("action.input.name"),
      icon: "video-input-hdmi",
      onPress: () => setStep("input"),
    },
    {
      title: t("action.preset.name"),
      icon: "play-outline",
      onPress: () => setStep("preset"),
      ...noPresets,
    },
    {
      title: t("action.message.name"),
      icon: "message-text-outline",
      onPress: closeAnd(navigation.navigate, "Message", undefined, {
        pop: true,
      }),
    },
    {
      title: t("selection.move"),
      icon: "folder-outline",
      onPress: closeAnd(navigation.navigate, "Move", undefined, { pop: true }),
    },
    {
      title: t("sharing.export"),
      icon: "tray-arrow-up",
      onPress: closeAnd(documents.exportList, monitors),
    },
    {
      title: t("sharing.printCards"),
      icon: "printer-outline",
      onPress: closeAnd(documents.printCards, monitors),
    },
    {
      title: t("common.delete"),
      icon: "trash-can-outline",
      danger: true,
      onPress: () => setStep("delete"),
    },
  ];
  return (
    <MenuSheet
      title={t("list.count", { count: ids.length })}
      items={items}
      onClose={onClose}
    />
  );
}
