import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import ResultRow from "@/src/components/features/selection/ResultRow";
import RunButtons from "@/src/components/features/selection/RunButtons";
import RunSummary from "@/src/components/features/selection/RunSummary";
import HeaderBar from "@/src/components/layout/HeaderBar";
import LeaveGuard from "@/src/components/layout/LeaveGuard";
import ListPage from "@/src/components/layout/ListPage";
import StayAwake from "@/src/components/ui/StayAwake";
import useWording from "@/src/hooks/app/useWording";
import useListWording from "@/src/hooks/list/useListWording";
import { useRunMonitors } from "@/src/hooks/list/useRunResults";
import { cancelRun, useGroupRunStore } from "@/src/store/groupStore";

const renderRow = ({ item }) => <ResultRow monitor={item} />;

export default function ResultsScreen() {
  const { t } = useTranslation();
  const say = useWording();
  const { actionName } = useListWording();
  const focused = useIsFocused();
  const [action, running, startedAt] = useGroupRunStore(
    useShallow((run) => [run.action, run.running, run.startedAt]),
  );
  // A filter holds for one run, as it could hide the next one's results.
  const [chosen, setChosen] = useState(null);
  const filter = chosen?.startedAt === startedAt ? chosen.total : null;
  const monitors = useRunMonitors(filter);
  const subtitle = [action.subject, say.moment(startedAt)]
    .filter(Boolean)
    .join(" · ");

  return (
    <>
      {running && <StayAwake />}
      {focused && (
        <ListPage
          key={startedAt}
          header={<HeaderBar title={actionName(action)} subtitle={subtitle} />}
          intro={
            <RunSummary
              filter={filter}
              onFilter={(total) => setChosen({ total, startedAt })}
            />
          }
          footer={<RunButtons />}
          data={monitors}
          renderItem={renderRow}
        />
      )}
      <LeaveGuard
        active={running}
        question={{
          title: t("results.stopQuestion"),
          confirmText: t("results.stop"),
          cancelText: t("results.keepGoing"),
        }}
        // Back stops the run and stays, so that the user sees what was not reached.
        onBack={cancelRun}
        onLeave={cancelRun}
      />
    </>
  );
}
