import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Field from "@/src/components/ui/Field";
import Paragraph from "@/src/components/ui/Paragraph";
import useWording from "@/src/hooks/app/useWording";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { reviseMonitors } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { needsSearch, roomsToOffer } from "@/src/utils/monitors/rooms";

/** Leads from `monitor` to another room, and stars the open one. */
export default function RoomSheet({ monitor, onClose }) {
  const { t } = useTranslation();
  const say = useWording();
  const open = useOpenMonitor();
  const monitors = useSavedStore((saved) => saved.monitors);
  const [query, setQuery] = useState("");
  const { rooms, more } = useMemo(
    () => roomsToOffer(monitors, monitor.id, query),
    [monitors, monitor.id, query],
  );
  const searchable = needsSearch(monitors);

  return (
    <Sheet title={t("rooms.change")} tall={searchable} onClose={onClose}>
      {searchable && (
        <Field
          label={t("rooms.search")}
          hideLabel
          placeholder={t("rooms.search")}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      )}
      {rooms.length > 0 ? (
        <Card ruled>
          {rooms.map((room) => (
            <CardRow
              key={room.id}
              icon={room.starred ? "star" : "monitor"}
              title={room.name}
              detail={[room.group, say.lastUsed(room)]
                .filter(Boolean)
                .join(" · ")}
              onPress={() => {
                onClose();
                open(room.id);
              }}
            />
          ))}
        </Card>
      ) : (
        <Paragraph role="status">{t("rooms.noMatch")}</Paragraph>
      )}
      {more > 0 && <Paragraph>{t("rooms.more", { more })}</Paragraph>}
      <Card ruled>
        <CardRow
          role="switch"
          icon={monitor.starred ? "star" : "star-outline"}
          title={t("rooms.mine", { name: monitor.name })}
          checked={monitor.starred}
          onPress={() =>
            reviseMonitors([monitor.id], { starred: !monitor.starred })
          }
        />
      </Card>
    </Sheet>
  );
}
