import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { saveMonitor } from "@/src/store/monitorActions";
import { draftOf } from "@/src/utils/monitors/draft";
import { endpointOf } from "@/src/utils/network/address";

/** A monitor from a link. Nothing is saved or contacted until the user accepts it. */
export default function OfferSheet({ offer, namesake, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenMonitor();
  const given = Object.entries(offer).filter(([, value]) => value);

  async function accept() {
    // The card is the newer word on the panel. What it leaves out of a namesake stays, but for the old panel's MAC.
    const values = {
      ...namesake,
      mac: null,
      deviceId: 0,
      ...Object.fromEntries(given),
    };
    const { id, errors } = await saveMonitor(draftOf(values), namesake);
    if (errors?.name) rename();
    if (errors) return;
    onClose();
    open(id);
  }
  const rename = () => {
    onClose();
    navigation.navigate("Add", { offer, id: endpointOf(offer) });
  };

  return (
    <Sheet title={t("sharing.offer")} onClose={onClose}>
      <Paragraph>{t("sharing.offerHelp")}</Paragraph>
      <Card ruled>
        {given.map(([field, value]) => (
          <CardRow
            key={field}
            title={t(`field.${field}`)}
            value={String(value)}
          />
        ))}
      </Card>
      {namesake && (
        <Banner
          tone="busy"
          message={t("sharing.namesake", {
            name: namesake.name,
            endpoint: endpointOf(namesake),
          })}
          actions={[{ text: t("sharing.rename"), onPress: rename }]}
        />
      )}
      <ButtonRow>
        <PillButton text={t("common.cancel")} onPress={onClose} />
        <PillButton
          text={t(namesake ? "sharing.replace" : "list.add")}
          look="filled"
          onPress={accept}
        />
      </ButtonRow>
    </Sheet>
  );
}
