import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import Words from "@/src/components/ui/Words";
import { commandLogOf } from "@/src/store/commandLog";
import { shareText } from "@/src/store/inventoryActions";

/** The latest commands and replies, as they were when it opened. */
export default function LogSheet({ monitor, onClose }) {
  const { t } = useTranslation();
  const [log] = useState(() => commandLogOf(monitor));
  return (
    <Sheet title={t("details.log")} onClose={onClose}>
      <Paragraph>{t("details.logHelp")}</Paragraph>
      <PillButton
        text={t("details.shareLog")}
        icon="share-variant-outline"
        look="filled"
        onPress={() => shareText(log)}
      />
      <Card>
        <Words selectable size="tiny" style={styles.log}>
          {log}
        </Words>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  log: { margin: 4, fontFamily: "monospace" },
});
