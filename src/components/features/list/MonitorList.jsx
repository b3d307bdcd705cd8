import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CheckBar from "@/src/components/features/list/CheckBar";
import GroupHeading from "@/src/components/features/list/GroupHeading";
import ListHeader from "@/src/components/features/list/ListHeader";
import MonitorMenu from "@/src/components/features/list/MonitorMenu";
import MonitorRow from "@/src/components/features/list/MonitorRow";
import NoMonitors from "@/src/components/features/list/NoMonitors";
import OfflineBanner from "@/src/components/features/notices/OfflineBanner";
import StorageBanner from "@/src/components/features/notices/StorageBanner";
import SelectionBar from "@/src/components/features/selection/SelectionBar";
import ListPage from "@/src/components/layout/ListPage";
import EmptyState from "@/src/components/ui/EmptyState";
import RoundButton from "@/src/components/ui/RoundButton";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { checkAll } from "@/src/store/groupStore";
import { setTopRow, useListStore } from "@/src/store/listStore";
import { useSavedStore } from "@/src/store/savedStore";
import {
  inListOrder,
  search,
  withHeadings,
} from "@/src/utils/monitors/listing";

const idOf = ({ id }) => id;
const typeOf = ({ members }) => (members ? "heading" : "monitor");

/** The saved monitors: a screen of its own on a phone, and `beside` the others on a tablet. */
export default function MonitorList({ beside = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenMonitor();
  const { bottom } = useSafeAreaInsets();
  const monitors = useSavedStore((saved) => saved.monitors);
  const query = useListStore((list) => list.query ?? "");
  const selecting = useListStore((list) => list.selected !== null);
  const [menuFor, setMenuFor] = useState(null);
  const [firstRow] = useState(() => useListStore.getState().topRow);
  const list = useRef(null);

  const ordered = useMemo(() => inListOrder(monitors), [monitors]);
  const found = useMemo(() => search(ordered, query), [ordered, query]);
  const items = useMemo(() => withHeadings(found), [found]);

  useEffect(() => {
    if (useListStore.getState().topRow === 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderItem = useCallback(
    ({ item }) =>
      item.members ? (
        <GroupHeading group={item.group} members={item.members} />
      ) : (
        <MonitorRow
          monitor={item}
          beside={beside}
          onOpen={open}
          onMenu={setMenuFor}
        />
      ),
    [beside, open],
  );

  if (monitors.length === 0) return <NoMonitors />;
  return (
    <>
      <ListPage
        ref={list}
        header={<ListHeader found={found} several={monitors.length > 1} />}
        intro={
          <>
            <StorageBanner />
            {!beside && <OfflineBanner />}
            {monitors.length > 1 && !selecting && !query && <CheckBar />}
          </>
        }
        footer={selecting && <SelectionBar />}
        clearance={92}
        data={items}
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
        onRefresh={monitors.length > 1 ? checkAll : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t("list.noMatch")}
            message={t("list.noMatchHelp")}
          />
        }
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
        <MonitorMenu monitor={menuFor} onClose={() => setMenuFor(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { position: "absolute", right: 22 } });
