import { useTranslation } from "react-i18next";

import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import { canBeTicked } from "@/src/utils/inventory/previewImport";
import { endpointOf } from "@/src/utils/network/address";

/** The presets and wake settings of a set-up file, each with its tick. */
export default function SetupCard({ settings, ticked, onTick }) {
  const { t } = useTranslation();

  const wordsOf = ({ kind, preset, wake }) => {
    const detail = t(`importing.setting.${kind}`);
    if (preset) return { icon: "play-outline", title: preset.name, detail };
    const target = endpointOf({ host: wake.wolBroadcast, port: wake.wolPort });
    return {
      icon: "lan",
      title: t("importing.wake"),
      detail: `${detail} · ${target}`,
    };
  };
  const tickOf = (row) => ({
    role: "checkbox",
    checked: ticked.has(row),
    onPress: () => onTick({ [ticked.has(row) ? "off" : "on"]: [row] }),
  });

  return (
    <Card ruled caption={t("importing.settings")}>
      {settings.map((row, index) => (
        <CardRow
          key={index}
          {...wordsOf(row)}
          {...(canBeTicked(row) && tickOf(row))}
        />
      ))}
    </Card>
  );
}
