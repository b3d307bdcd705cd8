import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useWording from "@/src/hooks/app/useWording";

/**
 * What a monitor that answered has told, with an offer wherever it differs from what is
 * `entered`. `owner` is another saved monitor that has its MAC.
 */
export default function TestReport({ report, entered, owner, onAdopt }) {
  const { t } = useTranslation();
  const say = useWording();
  const {
    port,
    deviceId,
    power,
    mac,
    model,
    standby = null,
    otherPanel,
  } = report;
  if (!entered) return null;

  const { host } = entered;
  const isOtherMac = otherPanel && mac !== entered.mac;
  const otherPort = port !== entered.port;
  const otherId = deviceId !== entered.deviceId;
  const found = [
    otherPort && t("test.port", { port }),
    otherId && t("test.deviceId", { deviceId }),
  ]
    .filter(Boolean)
    .join(", ");
  const adoptFound = () =>
    onAdopt({ host, port: String(port), deviceId: String(deviceId) });

  return (
    <>
      {found && (
        <Banner
          tone="busy"
          message={t("test.elsewhere", { found })}
          actions={[
            {
              text: t("test.use", { found }),
              look: "filled",
              onPress: adoptFound,
            },
          ]}
        />
      )}
      {!found && !owner && !isOtherMac && (
        <Banner
          tone="good"
          title={t("test.answered")}
          message={power === "off" ? t("test.inStandby") : undefined}
        />
      )}
      {owner && (
        <Banner
          title={t("identity.otherRoom", { other: owner.name })}
          message={t("test.otherRoom")}
        />
      )}
      {!owner && isOtherMac && (
        <Banner
          title={t("identity.otherPanel")}
          message={t("test.otherMac", { mac })}
          actions={[
            {
              text: t("identity.accept"),
              onPress: () => onAdopt({ told: { ...report, host } }),
            },
          ]}
        />
      )}
      {power !== "off" && (
        <Card ruled>
          <CardRow title={t("details.model")} value={model ?? UNKNOWN} />
          <CardRow title={t("details.mac")} value={mac ?? UNKNOWN} />
          <CardRow
            title={t("test.standby", {
              mode: say.value("standbyMode", standby),
            })}
            detail={standby && t(`optionHelp.standbyMode.${standby}`)}
          />
        </Card>
      )}
    </>
  );
}
