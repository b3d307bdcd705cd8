import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import ResultRow from "@/src/components/features/selection/ResultRow";
import RunSummary from "@/src/components/features/selection/RunSummary";
import HeaderBar from "@/src/components/layout/HeaderBar";
import LeaveGuard from "@/src/components/layout/LeaveGuard";
import ListPage from "@/src/components/layout/ListPage";
import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import StayAwake from "@/src/components/ui/StayAwake";
import {
  cancelRun,
  retryFailed,
  useGroupRunStore,
} from "@/src/store/groupStore";

const renderRow = ({ item }) => <ResultRow monitor={item} />;

const leftUndone = ({ monitors, results, running }) =>
  running ? [] : monitors.filter(({ id }) => !results[id] || results[id].error);

export default function ResultsScreen({ navigation }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [action, monitors, running] = useGroupRunStore(
    useShallow((run) => [run.action, run.monitors, run.running]),
  );
  const undone = useGroupRunStore(useShallow(leftUndone));

  return (
    <>
      {running && <StayAwake />}
      {focused && (
        <ListPage
          header={
            <HeaderBar
              title={t(`action.${action.type}.name`)}
              subtitle={action.subject}
            />
          }
          intro={<RunSummary />}
          footer={
            <ButtonRow>
              <PillButton
                text={t(running ? "common.cancel" : "common.close")}
                onPress={navigation.goBack}
              />
              {undone.length > 0 && (
                <PillButton
                  text={t("results.retry")}
                  look="filled"
                  onPress={retryFailed}
                />
              )}
            </ButtonRow>
          }
          data={[...new Set([...undone, ...monitors])]}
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
