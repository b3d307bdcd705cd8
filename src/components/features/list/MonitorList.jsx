import { useNavigation } from "@react-navigation/native";
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import MovedBanner from "@/src/components/features/identity/MovedBanner";
import GroupHeading from "@/src/components/features/list/GroupHeading";
import ListHeader from "@/src/components/features/list/ListHeader";
import MonitorMenu from "@/src/components/features/list/MonitorMenu";
import MonitorRow from "@/src/components/features/list/MonitorRow";
import NoMatch from "@/src/components/features/list/NoMatch";
import NoMonitors from "@/src/components/features/list/NoMonitors";
import StatusCard from "@/src/components/features/list/StatusCard";
import OfflineBanner from "@/src/components/features/notices/OfflineBanner";
import StorageBanner from "@/src/components/features/notices/StorageBanner";
import SelectionBar from "@/src/components/features/selection/SelectionBar";
import ListPage from "@/src/components/layout/ListPage";
import RoundButton from "@/src/components/ui/RoundButton";
import useListedMonitors from "@/src/hooks/list/useListedMonitors";
import { toPickedRow } from "@/src/hooks/navigation/stackChanges";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { checkAll } from "@/src/store/groupStore";
import { setTopRow, useListStore } from "@/src/store/listStore";
import { useSavedStore } from "@/src/store/savedStore";
import { withHeadings } from "@/src/utils/monitors/listing";

const idOf = ({ id }) => id;
const typeOf = ({ members }) => (members ? "heading" : "monitor");

/** The saved monitors: a screen of its own on a phone, and `beside` the others on a tablet. */
export default function MonitorList({ beside = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenMonitor(toPickedRow);
  const { bottom } = useSafeAreaInsets();
  const count = useSavedStore((saved) => saved.monitors.length);
  const query = useListStore((list) => list.query ?? "");
  const filter = useListStore((list) => list.filter);
  // The header changes first, as redrawing every row would hold up the tap on a slow phone.
  const selecting = useDeferredValue(
    useListStore((list) => list.selected !== null),
  );
  const [menuFor, setMenuFor] = useState(null);
  const [firstRow] = useState(() => useListStore.getState().topRow);
  const list = useRef(null);

  const several = count > 1;
  const { site, found, shown } = useListedMonitors();
  const items = useMemo(() => withHeadings(shown), [shown]);

  useEffect(() => {
    if (useListStore.getState().topRow === 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const renderItem = useCallback(
    ({ item }) =>
      item.members ? (
        <GroupHeading heading={item} selecting={selecting} />
      ) : (
        <MonitorRow
          monitor={item}
          beside={beside}
          several={several}
          selecting={selecting}
          onOpen={open}
          onMenu={setMenuFor}
        />
      ),
    [beside, several, selecting, open],
  );

  if (count === 0) return <NoMonitors />;
  return (
    <>
      <ListPage
        ref={list}
        header={<ListHeader shown={shown} several={several} />}
        intro={
          <>
            <StorageBanner />
            {!beside && <OfflineBanner />}
            {several && <StatusCard site={site} found={found} />}
            {!selecting && !query && <MovedBanner />}
          </>
        }
        footer={selecting && <SelectionBar />}
        clearance={92}
        data={items}
        // A filter or a search key redraws every row that is kept beyond the screen's edge.
        drawDistance={200}
        // Starting at row 0 would scroll past the banners above it.
        initialScrollIndex={
          firstRow > 0 && firstRow < items.length ? firstRow : undefined
        }
        onScroll={() =>
          list.current && setTopRow(list.current.getFirstVisibleIndex())
        }
        keyExtractor={idOf}
        getItemType={typeOf}
        renderItem={renderItem}
        // The bar above the list shows the check's progress.
        refreshing={false}
        onRefresh={several ? checkAll : undefined}
        ListEmptyComponent={NoMatch}
      />
      {!selecting && (
        <RoundButton
          icon="plus"
          label={t("list.add")}
          look="filled"
          size={60}
          style={[styles.add, { bottom: bottom + 20 }]}
          onPress={() => navigation.navigate("Add")}
        />
      )}
      {menuFor && (
        <MonitorMenu
          monitor={menuFor}
          several={several}
          onClose={() => setMenuFor(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { position: "absolute", right: 22 } });
