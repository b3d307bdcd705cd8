import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DeleteSheet from "@/src/components/features/list/DeleteSheet";
import CopyInputsSheet from "@/src/components/features/selection/CopyInputsSheet";
import PresetChoiceSheet from "@/src/components/features/selection/PresetChoiceSheet";
import SettingSheet from "@/src/components/features/selection/SettingSheet";
import ValueSheet from "@/src/components/features/selection/ValueSheet";
import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useDocuments from "@/src/hooks/inventory/useDocuments";
import useReport from "@/src/hooks/list/useReport";
import useStartRun from "@/src/hooks/list/useStartRun";
import { toTop } from "@/src/hooks/navigation/stackChanges";
import { useSavedStore } from "@/src/store/savedStore";

/** The rarer actions on a selection. `onAction` gets those that still need the user's yes. */
export default function SelectionMenu(props) {
  const { monitors, onAction, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useDocuments();
  const exportReport = useReport();
  const start = useStartRun();
  const hasPresets = useSavedStore((saved) => saved.prefs.presets.length > 0);
  const [step, setStep] = useState(null);

  if (step === "input") return <ValueSheet name="input" {...props} />;
  if (step === "preset") return <PresetChoiceSheet {...props} />;
  if (step === "setting") return <SettingSheet {...props} />;
  if (step === "copyInputs") return <CopyInputsSheet {...props} />;
  if (step === "delete") return <DeleteSheet {...props} />;

  const next = (name) => () => setStep(name);
  const closeAnd = (act, subject) => () => {
    onClose();
    act(subject);
  };
  const open = (screen) => closeAnd(navigation.dispatch, toTop(screen));
  const noPresets = !hasPresets && {
    disabled: true,
    detail: t("selection.noPresets"),
  };

  // prettier-ignore
  const sections = {
    "selection.onMonitors": [
      ["action.input.name",    "video-input-hdmi",      next("input")],
      ["action.preset.name",   "play-outline",          next("preset"), noPresets],
      ["action.set.name",      "tune-variant",          next("setting")],
      ["action.message.name",  "message-text-outline",  open("Message")],
      ["action.showName.name", "crosshairs-gps",        () => onAction({ type: "showName" })],
      ["action.details.name",  "information-outline",   closeAnd(start, { type: "details" })],
    ],
    "sharing.title": [
      ["report.export",        "file-table-outline",    closeAnd(exportReport, monitors)],
      ["sharing.shareSetup",   "share-variant-outline", closeAnd(documents.shareSetup, monitors)],
      ["sharing.export",       "tray-arrow-up",         closeAnd(documents.exportList, monitors)],
      ["sharing.printCards",   "printer-outline",       closeAnd(documents.printCards, monitors)],
    ],
    "selection.inList": [
      ["selection.move",       "folder-outline",        open("Move")],
      ["copyInputs.title",     "content-copy",          next("copyInputs")],
      ["wakeAddress.title",    "access-point",          open("WakeAddress")],
      ["common.delete",        "trash-can-outline",     next("delete"), { danger: true }],
    ],
  };
  return (
    <Sheet
      title={t("list.count", { count: monitors.length })}
      onClose={onClose}
    >
      {Object.entries(sections).map(([caption, rows]) => (
        <Card key={caption} ruled caption={t(caption)}>
          {rows.map(([title, icon, onPress, traits]) => (
            <CardRow
              key={title}
              title={t(title)}
              icon={icon}
              onPress={onPress}
              {...traits}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
