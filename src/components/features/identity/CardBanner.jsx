import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import { forgetCard, noteAnswer, useLinkStore } from "@/src/store/linkStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { panelOnCard } from "@/src/utils/monitors/cards";
import { otherWithSame } from "@/src/utils/monitors/matching";
import { editsTo } from "@/src/utils/monitors/record";

/** Offers the details on the card that opened this monitor, when they differ and the saved ones have failed. */
export default function CardBanner({ monitor }) {
  const { t } = useTranslation();
  const card = useLinkStore(
    ({ opened }) => opened?.id === monitor.id && opened.card,
  );
  const answered = useLinkStore(({ opened }) => opened?.answered);
  // Control is first drawn while the session is still the previous room's.
  const connected = useSessionStore(
    (session) =>
      session.monitor?.id === monitor.id && session.status === "connected",
  );
  // A monitor that is switched off after it has answered says nothing against its address.
  const failed = useSessionStore(({ lastError, otherMac }) =>
    Boolean(otherMac || (lastError && lastError !== "offline" && !answered)),
  );
  const neighbour = useSavedStore(
    ({ monitors }) =>
      card && otherWithSame("address", { ...card, id: monitor.id }, monitors),
  );

  useEffect(() => {
    if (card && connected) noteAnswer();
  }, [card, connected]);

  const changes = card ? editsTo(monitor, panelOnCard(card, monitor)) : {};
  const lines = Object.entries(changes).map(([field, value]) =>
    t("card.difference", {
      field: t(`field.${field}`),
      value,
      saved: monitor[field],
    }),
  );
  if (!failed || lines.length === 0) return null;

  return (
    <Banner
      tone="busy"
      icon="qrcode"
      title={t("card.differs")}
      message={[
        ...lines,
        neighbour
          ? t("card.addressOf", { other: neighbour.name })
          : t("card.differsHelp"),
      ].join("\n")}
      actions={[
        {
          text: t("card.useDetails"),
          onPress: () => reviseMonitors([monitor.id], changes),
        },
      ]}
      onDismiss={forgetCard}
    />
  );
}
