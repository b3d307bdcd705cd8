import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PARAMS } from "@/constants/params";
import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import LevelSlider from "@/src/components/ui/LevelSlider";
import PillButton from "@/src/components/ui/PillButton";

/** Picks a level for a parameter. Nothing is sent while the slider moves. */
export default function LevelSheet({ name, onPick, onClose }) {
  const { t } = useTranslation();
  const { label, min, max } = PARAMS[name];
  const [value, setValue] = useState((min + max) / 2);
  return (
    <Sheet title={t("action.set.name")} onClose={onClose}>
      <Card ruled>
        <LevelSlider
          label={t(label)}
          {...{ min, max, value }}
          onSlide={setValue}
          onChange={setValue}
        />
      </Card>
      <PillButton
        text={t("action.set.level", { value })}
        look="filled"
        onPress={() => onPick(value)}
      />
    </Sheet>
  );
}
