import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";
import TestReport from "@/src/components/features/editor/TestReport";
import Banner from "@/src/components/ui/Banner";
import PillButton from "@/src/components/ui/PillButton";
import useWording from "@/src/hooks/app/useWording";
import useCancellable from "@/src/hooks/work/useCancellable";
import { tryAddress } from "@/src/store/longWork";
import { useSavedStore } from "@/src/store/savedStore";
import { otherWithSame } from "@/src/utils/monitors/matching";

/** `onNews` gets the height on the page of anything new, which may be out of sight. */
export default function ConnectionTest({ form, onNews }) {
  const { t } = useTranslation();
  const say = useWording();
  const test = useCancellable();
  const [tested, setTested] = useState(null);
  const { values, errors } = form.readForTest();
  const { id, host } = form.entered;
  const owner = useSavedStore(({ monitors }) =>
    otherWithSame("mac", { id, mac: test.value?.mac }, monitors),
  );

  // A result holds for what was tested and for what was found, and for nothing typed since.
  const isEntered = (target) =>
    target &&
    values &&
    target.port === values.port &&
    target.deviceId === values.deviceId;
  const outdated = ![tested, test.value].some(isEntered);
  const { reset } = test;
  useEffect(() => {
    if (outdated) reset();
  }, [outdated, reset]);

  const fillIn = useEffectEvent((report) => {
    if (report?.mac && !owner && !form.draft.mac.trim())
      form.change({ told: { ...report, host } });
  });
  useEffect(() => fillIn(test.value), [test.value]);

  // Android also reports a move, as when a field above opens or shows its error.
  const shownHeight = useRef(0);
  function showNews({ nativeEvent: { layout } }) {
    if (Math.abs(layout.height - shownHeight.current) > 1) onNews(layout.y);
    shownHeight.current = layout.height;
  }

  function start() {
    if (errors) return form.showErrors(errors);
    Keyboard.dismiss();
    setTested(values);
    shownHeight.current = 0;
    test.run((signal) => tryAddress(values, signal));
  }

  return (
    <>
      {(test.running || test.error || test.value) && (
        <View style={styles.news} onLayout={showNews}>
          {test.running && (
            <Banner
              tone="accent"
              icon="lan-pending"
              message={t("test.running", { host })}
            />
          )}
          {test.error && (
            <Banner
              title={say.briefProblem(test.error)}
              message={say.problem(test.error)}
            />
          )}
          {test.value && (
            <TestReport
              report={test.value}
              entered={values}
              owner={owner}
              onAdopt={form.change}
            />
          )}
        </View>
      )}
      <PillButton
        text={t(test.running ? "test.stop" : "test.start")}
        icon={test.running ? "close" : "lan-connect"}
        onPress={test.running ? reset : start}
      />
    </>
  );
}

const styles = StyleSheet.create({ news: { gap: GAP } });
