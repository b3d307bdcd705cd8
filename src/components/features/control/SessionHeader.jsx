import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ConnectionStatus from "@/src/components/features/control/ConnectionStatus";
import HeaderBar from "@/src/components/layout/HeaderBar";
import RoundButton from "@/src/components/ui/RoundButton";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { reconnect } from "@/src/store/sessionStore";

/** A header with the status pill and Reconnect. */
export default function SessionHeader(props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeaderBar
      status={
        <View accessible role="status" aria-live="polite" style={styles.pill}>
          <ConnectionStatus weight="strong" />
        </View>
      }
      end={
        <RoundButton
          icon="refresh"
          label={t("control.reconnect")}
          onPress={reconnect}
        />
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    maxWidth: "100%",
    marginVertical: 4,
    paddingVertical: 7,
    paddingHorizontal: 11,
    borderRadius: 20,
    backgroundColor: palette.card,
  },
}));
