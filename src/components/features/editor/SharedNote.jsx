import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";

/** Under a field: the `other` monitor, if any, that has the "address" or "mac" entered. */
export default function SharedNote({ trait, other }) {
  const { t } = useTranslation();
  const message = other && t(`shared.${trait}`, { other: other.name });
  useAnnouncement(message);
  return (
    message && (
      <Words role="status" size="small" tone="busy" style={styles.note}>
        {message}
      </Words>
    )
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -8, marginHorizontal: 10 },
});
