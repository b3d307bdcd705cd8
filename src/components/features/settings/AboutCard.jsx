import { useState } from "react";
import { useTranslation } from "react-i18next";

import { version } from "@/package.json";
import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";

// Each topic's points, with their icons.
const TOPICS = {
  prepare: {
    network: "ethernet",
    control: "lan-connect",
    standby: "power-sleep",
    address: "ip-network-outline",
  },
  privacy: {
    nothing: "shield-check-outline",
    contact: "lan",
    storage: "cellphone-lock",
    camera: "camera-outline",
  },
};

export default function AboutCard() {
  const { t } = useTranslation();
  const [topic, setTopic] = useState(null);
  return (
    <>
      <Card ruled caption={t("about.title")}>
        <CardRow
          icon="wrench-outline"
          title={t("about.prepare.title")}
          onPress={() => setTopic("prepare")}
        />
        <CardRow
          icon="shield-check-outline"
          title={t("about.privacy.title")}
          onPress={() => setTopic("privacy")}
        />
        <CardRow icon="auto-fix" title={t("about.version")} value={version} />
      </Card>
      {topic && (
        <Sheet title={t(`about.${topic}.title`)} onClose={() => setTopic(null)}>
          <Card ruled>
            {Object.entries(TOPICS[topic]).map(([point, icon]) => (
              <CardRow
                key={point}
                icon={icon}
                title={t(`about.${topic}.${point}.title`)}
                detail={t(`about.${topic}.${point}.text`)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
