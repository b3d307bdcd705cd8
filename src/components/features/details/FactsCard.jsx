import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useWording from "@/src/hooks/app/useWording";
import useCancellable from "@/src/hooks/work/useCancellable";
import { DETAILS } from "@/src/monitor/protocol/facts";
import { noteDetails } from "@/src/store/findingStore";
import { runOnOne } from "@/src/store/longWork";
import { endpointOf } from "@/src/utils/network/address";

/** What the monitor tells about itself, filled in as it arrives. */
export default function FactsCard({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const { running, value: result, run } = useCancellable();
  const [facts, setFacts] = useState({});

  function onProgress(_monitor, progress) {
    setFacts(progress.facts);
    noteDetails(monitor, progress.facts);
  }
  const read = () =>
    run((signal) =>
      runOnOne(monitor, { type: "details" }, { signal, onProgress }),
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
      {result?.error && (
        <Banner
          tone={result.error.code === "standby" ? "accent" : "bad"}
          message={say.problem(result.error)}
          actions={[{ text: t("common.retry"), onPress: read }]}
        />
      )}
      <Card ruled>
        {DETAILS.map((key) => (
          <CardRow key={key} title={t(`details.${key}`)} value={wording(key)} />
        ))}
        <CardRow title={t("field.host")} value={endpointOf(monitor)} />
        <CardRow title={t("field.mac")} value={monitor.mac ?? UNKNOWN} />
        {monitor.note && (
          <CardRow title={t("field.note")} value={monitor.note} />
        )}
      </Card>
    </>
  );
}
