import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useWording from "@/src/hooks/app/useWording";
import useErrand from "@/src/hooks/work/useErrand";
import { DETAILS } from "@/src/monitor/tasks/readDetails";
import { fetchDetails } from "@/src/store/visits";
import { endpointOf } from "@/src/utils/network/address";

/** What the monitor tells about itself, filled in as it arrives. */
export default function FactsCard({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const { running, error, run } = useErrand();
  const [facts, setFacts] = useState({});

  const read = () =>
    run((signal) =>
      fetchDetails(monitor, signal, (key, value) =>
        setFacts((known) => ({ ...known, [key]: value })),
      ),
    );
  const readOnOpening = useEffectEvent(read);
  useEffect(() => {
    readOnOpening();
  }, []);

  function wording(key) {
    const value = facts[key];
    if (value === undefined || value === null)
      return running && value === undefined ? "…" : UNKNOWN;
    if (key === "standby") return say.value("standbyMode", value);
    if (key === "dhcp") return t(value ? "details.fromDhcp" : "details.fixed");
    return key === "temperature"
      ? t("details.degrees", { value })
      : String(value);
  }

  return (
    <>
      {error && (
        <Banner
          message={say.problem(error)}
          actions={[{ text: t("common.retry"), onPress: read }]}
        />
      )}
      <Card ruled>
        {DETAILS.map((key) => (
          <CardRow key={key} title={t(`details.${key}`)} value={wording(key)} />
        ))}
        <CardRow title={t("field.host")} value={endpointOf(monitor)} />
        <CardRow title={t("field.mac")} value={monitor.mac ?? UNKNOWN} />
      </Card>
    </>
  );
}
