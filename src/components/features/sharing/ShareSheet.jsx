import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS } from "@/constants/metrics";
import { PAPER } from "@/constants/palettes";
import QrCode from "@/src/components/features/sharing/QrCode";
import Sheet from "@/src/components/layout/Sheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import Words from "@/src/components/ui/Words";
import useDocuments from "@/src/hooks/inventory/useDocuments";
import { shareText } from "@/src/store/inventoryActions";
import { monitorLink } from "@/src/utils/inventory/link";

export default function ShareSheet({ monitor, onClose }) {
  const { t } = useTranslation();
  const { printCards } = useDocuments();
  const [copied, setCopied] = useState(false);
  const link = monitorLink(monitor);

  return (
    <Sheet title={monitor.name} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={t("sharing.code", { name: monitor.name })}
        style={styles.paper}
      >
        <QrCode text={link} size={200} />
      </View>
      <Paragraph centred>{t("sharing.help")}</Paragraph>
      <Words selectable size="tiny" weight="regular" tone="muted" centred>
        {link}
      </Words>
      <ButtonRow>
        <PillButton
          compact
          text={t(copied ? "sharing.copied" : "sharing.copy")}
          icon={copied ? "check" : "content-copy"}
          onPress={() =>
            setStringAsync(link).then(setCopied, () => setCopied(false))
          }
        />
        <PillButton
          compact
          text={t("sharing.send")}
          icon="share-variant-outline"
          onPress={() => shareText(link)}
        />
        <PillButton
          compact
          text={t("sharing.printCard")}
          icon="printer-outline"
          onPress={() => printCards([monitor])}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    padding: 22,
    borderRadius: CARD_RADIUS,
    backgroundColor: PAPER.ground,
  },
});
