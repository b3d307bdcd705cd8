import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useWording from "@/src/hooks/app/useWording";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { inRecentOrder } from "@/src/utils/monitors/listing";

const LIMIT = 6;

/** The other rooms, most recently used first. */
export default function RecentRooms({ caption, onLeave }) {
  const { t } = useTranslation();
  const say = useWording();
  const navigation = useNavigation();
  const open = useOpenMonitor();
  const activeId = useSessionStore((session) => session.monitor?.id);
  const others = inRecentOrder(useSavedStore((saved) => saved.monitors)).filter(
    ({ id }) => id !== activeId,
  );
  const leaveFor = (go) => () => {
    onLeave();
    go();
  };

  return (
    <Card ruled caption={caption}>
      {others.slice(0, LIMIT).map((monitor) => (
        <CardRow
          key={monitor.id}
          icon="monitor"
          title={monitor.name}
          detail={say.lastUsed(monitor)}
          onPress={leaveFor(() => open(monitor.id))}
        />
      ))}
      {others.length > LIMIT && (
        <CardRow
          icon="format-list-bulleted"
          title={t("rooms.all")}
          onPress={leaveFor(() =>
            navigation.navigate("Monitors", undefined, { pop: true }),
          )}
        />
      )}
    </Card>
  );
}
