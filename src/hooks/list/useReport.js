import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import useWording from "@/src/hooks/app/useWording";
import useListWording from "@/src/hooks/list/useListWording";
import {
  findingOf,
  useDetailsStore,
  useFindingStore,
} from "@/src/store/findingStore";
import { shareFile } from "@/src/store/inventoryActions";
import { writeCsv } from "@/src/utils/inventory/writeCsv";
import { standbyModeOf } from "@/src/utils/monitors/concerns";
import { inListOrder } from "@/src/utils/monitors/listing";
import { formatTimestamp } from "@/src/utils/time/format";

/** Gives a function that shares what is known of some monitors as a CSV file, with a `run`'s results if given one. */
export default function useReport() {
  const { t } = useTranslation();
  const say = useWording();
  const { actionName } = useListWording();

  function cellsOf(monitor) {
    const finding = findingOf(useFindingStore.getState(), monitor);
    const details = useDetailsStore.getState()[monitor.id] ?? {};
    const standbyMode = standbyModeOf(finding);
    return {
      name: monitor.name,
      group: monitor.group,
      address: monitor.host,
      mac: monitor.mac,
      // A row's own words, such as "Switched off at 15:58", would mislead on another day.
      status: t(`totals.${finding?.status ?? "unchecked"}`, { count: 1 }),
      lastAnswered: finding?.answeredAt && formatTimestamp(finding.answeredAt),
      model: details.model,
      serial: details.serial,
      firmware: details.firmware,
      hours: details.hours,
      temperature: details.temperature,
      standbyMode: standbyMode && say.value("standbyMode", standbyMode),
      dhcp: { true: t("common.on"), false: t("common.off") }[details.dhcp],
      note: monitor.note,
    };
  }

  const resultCellsOf = ({ id }, { action, results }) => ({
    action: [actionName(action), action.subject].filter(Boolean).join(" · "),
    result: say.outcome(results[id], action).text,
  });

  return (monitors, run) => {
    const rows = inListOrder(monitors).map((monitor) => ({
      ...cellsOf(monitor),
      ...(run && resultCellsOf(monitor, run)),
    }));
    const headings = Object.keys(rows[0]).map((key) =>
      t(`report.column.${key}`),
    );
    return shareFile({
      name: "boardwand-report.csv",
      mimeType: "text/csv",
      text: writeCsv([headings, ...rows.map(Object.values)], getLocales()[0]),
    });
  };
}
