import { useState } from "react";
import { useTranslation } from "react-i18next";

import Targets from "@/src/components/features/selection/Targets";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import useWording from "@/src/hooks/app/useWording";
import { stopSelecting } from "@/src/store/listStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { tell } from "@/src/store/noticeStore";
import { useSavedStore } from "@/src/store/savedStore";
import { inputsToShow } from "@/src/utils/monitors/inputs";
import { inputSources } from "@/src/utils/monitors/inputSources";

// A sheet draws all its rows at once.
const SOURCE_LIMIT = 20;

/** Picks a monitor, and gives its input names to the selected `monitors`. */
export default function CopyInputsSheet({ monitors, onClose }) {
  const { t } = useTranslation();
  const say = useWording();
  const saved = useSavedStore((data) => data.monitors);
  const [source, setSource] = useState(null);
  const others = ({ id }) => monitors.filter((monitor) => monitor.id !== id);

  async function copy() {
    const ids = others(source).map(({ id }) => id);
    const { errors } = await reviseMonitors(ids, { inputs: source.inputs });
    if (errors) return;
    stopSelecting();
    tell("copyInputs.done", { count: ids.length });
  }

  if (source) {
    const targets = others(source);
    return (
      <ConfirmSheet
        title={t("copyInputs.question", {
          name: source.name,
          count: targets.length,
        })}
        message={t("copyInputs.replaces")}
        confirmText={t("copyInputs.title")}
        onConfirm={copy}
        onClose={onClose}
      >
        <Targets monitors={targets} />
      </ConfirmSheet>
    );
  }

  const sources = inputSources(monitors, saved)
    .slice(0, SOURCE_LIMIT)
    .filter((monitor) => others(monitor).length > 0);
  return (
    <Sheet title={t("copyInputs.title")} onClose={onClose}>
      <Paragraph>
        {t(sources.length > 0 ? "copyInputs.pick" : "copyInputs.none")}
      </Paragraph>
      {sources.length > 0 && (
        <Card ruled>
          {sources.map((monitor) => (
            <CardRow
              key={monitor.id}
              icon="monitor"
              title={monitor.name}
              detail={inputsToShow(monitor)
                .map((input) => say.value("input", input, monitor))
                .join(" · ")}
              onPress={() => setSource(monitor)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
