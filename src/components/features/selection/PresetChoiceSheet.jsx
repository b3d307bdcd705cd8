import { useTranslation } from "react-i18next";

import MenuSheet from "@/src/components/layout/MenuSheet";
import useWording from "@/src/hooks/app/useWording";
import { useSavedStore } from "@/src/store/savedStore";

export default function PresetChoiceSheet({ onAction, onClose }) {
  const { t } = useTranslation();
  const say = useWording();
  const items = useSavedStore((saved) => saved.prefs.presets).map((preset) => ({
    title: preset.name,
    icon: "play-outline",
    detail: say.preset(preset),
    onPress: () => onAction({ type: "preset", preset, subject: preset.name }),
  }));
  return (
    <MenuSheet
      title={t("action.preset.name")}
      items={items}
      onClose={onClose}
    />
  );
}
