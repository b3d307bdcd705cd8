import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { reviseMonitors, saveMonitor } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { monitorLink } from "@/src/utils/inventory/link";
import { updateFromCard } from "@/src/utils/monitors/cards";
import { draftOf } from "@/src/utils/monitors/draft";
import { matchMonitor } from "@/src/utils/monitors/matching";
import { endpointOf } from "@/src/utils/network/address";

const FIELDS_SHOWN = Object.keys(draftOf());

/** A card that is not certainly a saved monitor's. Nothing is saved or contacted until the user answers. */
export default function OfferSheet({ offer, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenMonitor();
  // The question stays as it was asked while its answer is being saved.
  const [{ same, namesake, neighbour }] = useState(() =>
    matchMonitor(offer, useSavedStore.getState().monitors),
  );
  const rivals = [
    [same, "card.hasMac"],
    [neighbour !== namesake && neighbour, "card.hasAddress"],
    [namesake, "card.hasName"],
  ].filter(([monitor]) => monitor);
  const inputNames = Object.values(offer.inputs ?? {}).flatMap(
    ({ name }) => name ?? [],
  );

  function show(id) {
    onClose();
    open(id);
  }
  async function add() {
    const { id, errors } = await saveMonitor(offer);
    if (!errors) show(id);
  }
  async function update() {
    const { errors } = await reviseMonitors(
      [namesake.id],
      updateFromCard(offer, namesake),
    );
    if (!errors) show(namesake.id);
  }
  function rename() {
    onClose();
    navigation.navigate("Add", { offer, id: monitorLink(offer) });
  }

  return (
    <Sheet
      title={t(rivals.length > 0 ? "card.whichRoom" : "card.offer")}
      onClose={onClose}
    >
      <Paragraph>{t("card.offerHelp")}</Paragraph>
      {rivals.map(([monitor, reason]) => (
        <Banner
          key={reason}
          tone="busy"
          message={t(reason, {
            name: offer.name,
            other: monitor.name,
            endpoint: endpointOf(monitor),
          })}
          actions={[
            {
              text: t("card.open", { name: monitor.name }),
              onPress: () => show(monitor.id),
            },
          ]}
        />
      ))}
      <Card ruled caption={t("card.details")}>
        {FIELDS_SHOWN.filter((field) => offer[field]).map((field) => (
          <CardRow
            key={field}
            title={t(`field.${field}`)}
            value={String(offer[field])}
          />
        ))}
        {inputNames.length > 0 && (
          <CardRow title={t("card.inputs")} value={inputNames.join(", ")} />
        )}
      </Card>
      <ButtonRow>
        <PillButton text={t("common.cancel")} onPress={onClose} />
        {!namesake && (
          <PillButton
            text={t("list.add")}
            look={neighbour ? "plain" : "filled"}
            onPress={add}
          />
        )}
        {namesake && !same && (
          <PillButton text={t("card.rename")} onPress={rename} />
        )}
        {namesake && !same && (
          <PillButton
            text={t("card.update")}
            look={neighbour ? "plain" : "filled"}
            onPress={update}
          />
        )}
      </ButtonRow>
    </Sheet>
  );
}
