import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import useWording from "@/src/hooks/app/useWording";
import { useSavedStore } from "@/src/store/savedStore";

export default function PresetsSheet({ onClose }) {
  const { t } = useTranslation();
  const say = useWording();
  const navigation = useNavigation();
  const presets = useSavedStore((saved) => saved.prefs.presets);
  const edit = (preset) => {
    onClose();
    navigation.navigate("Preset", { preset });
  };

  return (
    <Sheet title={t("presets.title")} onClose={onClose}>
      <Paragraph>{t("presets.help")}</Paragraph>
      {presets.length > 0 && (
        <Card ruled>
          {presets.map((preset) => (
            <CardRow
              key={preset.id}
              icon="pencil-outline"
              title={preset.name}
              label={t("presets.editNamed", { name: preset.name })}
              detail={say.preset(preset)}
              onPress={() => edit(preset)}
            />
          ))}
        </Card>
      )}
      <PillButton
        text={t("presets.add")}
        icon="plus"
        look="filled"
        onPress={() => edit(null)}
      />
    </Sheet>
  );
}
