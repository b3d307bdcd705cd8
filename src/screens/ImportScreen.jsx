import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import ImportPreview from "@/src/components/features/importing/ImportPreview";
import ImportSource from "@/src/components/features/importing/ImportSource";
import DiscardGuard from "@/src/components/layout/DiscardGuard";
import useImport from "@/src/hooks/useImport";

export default function ImportScreen({ navigation }) {
  const [text, setText] = useState("");
  const { rows, ticked, problem, done, preview, tick, confirm, startOver } =
    useImport();

  // Back leads from the preview to its source.
  usePreventRemove(Boolean(rows), startOver);
  useEffect(() => {
    if (done) navigation.popToTop();
  }, [done, navigation]);

  if (done) return null;
  if (rows)
    return (
      <ImportPreview
        rows={rows}
        ticked={ticked}
        onTick={tick}
        onConfirm={confirm}
      />
    );
  return (
    <>
      <ImportSource
        text={text}
        problem={problem}
        onChangeText={setText}
        onSource={preview}
      />
      <DiscardGuard unsaved={text.trim() !== ""} />
    </>
  );
}
