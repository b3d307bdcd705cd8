import { useTranslation } from "react-i18next";

import { INPUT_ICONS } from "@/constants/inputIcons";
import { UNKNOWN } from "@/constants/marks";
import { GUTTER } from "@/constants/metrics";
import Card from "@/src/components/ui/Card";
import TileGrid from "@/src/components/ui/TileGrid";
import useWording from "@/src/hooks/app/useWording";
import useControlLayout from "@/src/hooks/control/useControlLayout";
import useParam from "@/src/hooks/control/useParam";
import { useSessionStore } from "@/src/store/sessionStore";
import { inputsToShow } from "@/src/utils/monitors/inputs";

export default function InputCard({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const { captions, columnWidth, inputColumns } = useControlLayout();
  const { value, disabled, onChange } = useParam("input");
  // Volume is read after the input, so by then the monitor has had its chance to name it.
  const unknown = useSessionStore(
    ({ values }) => values.input === null && values.volume !== null,
  );

  return (
    <Card
      grow
      caption={
        unknown
          ? t("control.currentInput", { input: UNKNOWN })
          : captions && t("param.input")
      }
      role="radiogroup"
      aria-label={t("param.input")}
    >
      <TileGrid
        width={columnWidth - 2 * GUTTER}
        maxColumns={inputColumns}
        tiles={inputsToShow(monitor, value).map((input) => ({
          key: input,
          role: "radio",
          icon: INPUT_ICONS[input],
          text: say.value("input", input, monitor),
          checked: input === value,
          disabled,
          onPress: () => onChange(input),
        }))}
      />
    </Card>
  );
}
