import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FixAddressesSheet from "@/src/components/features/identity/FixAddressesSheet";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import Banner from "@/src/components/ui/Banner";
import { acceptPanel } from "@/src/store/identityActions";
import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { haveSame, otherWithSame } from "@/src/utils/monitors/matching";

/** Says whose panel has answered at the active monitor's address, and asks which of the two moved. */
export default function OtherPanelBanner({ monitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const mac = useSessionStore((session) => session.otherMac);
  const owner = useSavedStore(
    ({ monitors }) =>
      mac && otherWithSame("mac", { id: monitor.id, mac }, monitors),
  );
  const names = { name: monitor.name, other: owner?.name, mac };
  const close = () => setSheet(null);

  const edit = {
    text: t("identity.editAddress"),
    look: "filled",
    onPress: () =>
      navigation.navigate("Editor", { id: monitor.id, focus: "host" }),
  };
  const fix = {
    text: t("identity.fix"),
    look: "filled",
    onPress: () => setSheet("fix"),
  };
  const carried = {
    text: t("identity.carried"),
    onPress: () => setSheet("carried"),
  };
  const accept = {
    text: t("identity.accept"),
    onPress: () => acceptPanel(monitor, mac),
  };
  const isOwnersAddress = owner && haveSame("address", owner, monitor);

  return (
    <>
      {mac && !owner && (
        <Banner
          title={t("identity.otherPanel")}
          message={t("identity.otherPanelHelp", names)}
          actions={[edit, accept]}
        />
      )}
      {owner && (
        <Banner
          title={t("identity.otherRoom", names)}
          message={t(
            isOwnersAddress ? "identity.ownersAddress" : "identity.whichMoved",
            names,
          )}
          actions={[isOwnersAddress ? edit : fix, carried]}
        />
      )}
      {sheet === "fix" && <FixAddressesSheet otherMac={mac} onClose={close} />}
      {sheet === "carried" && owner && (
        <ConfirmSheet
          title={t("identity.carriedQuestion", names)}
          message={t("identity.carriedHelp", names)}
          confirmText={accept.text}
          onConfirm={accept.onPress}
          onClose={close}
        />
      )}
    </>
  );
}
