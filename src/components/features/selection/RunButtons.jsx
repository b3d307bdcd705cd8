import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import { isOffOrUnplugged } from "@/src/hooks/app/useWording";
import useReport from "@/src/hooks/list/useReport";
import { useRunCounts } from "@/src/hooks/list/useRunResults";
import { retryFailed, useGroupRunStore } from "@/src/store/groupStore";

export default function RunButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportReport = useReport();
  const run = useGroupRunStore();
  const { done = 0, accepted = 0, noAnswer = 0 } = useRunCounts();
  const { action, monitors, running } = run;
  const open = monitors.length - done - accepted;
  const failures = open - (isOffOrUnplugged("noAnswer", action) ? noAnswer : 0);
  const forReport = action.type === "details";

  return (
    <ButtonRow>
      <PillButton
        text={t(running ? "common.cancel" : "common.close")}
        onPress={navigation.goBack}
      />
      {!running && (
        <PillButton
          text={t("report.export")}
          look={forReport ? "filled" : "plain"}
          onPress={() => exportReport(monitors, run)}
        />
      )}
      {!running && open > 0 && (
        <PillButton
          text={t(failures > 0 ? "results.retry" : "common.retry")}
          look={failures > 0 && !forReport ? "filled" : "plain"}
          onPress={retryFailed}
        />
      )}
    </ButtonRow>
  );
}
