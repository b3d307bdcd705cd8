import { useEffect, useState } from "react";

import ImportPreview from "@/src/components/features/importing/ImportPreview";
import ImportSource from "@/src/components/features/importing/ImportSource";
import LeaveGuard from "@/src/components/layout/LeaveGuard";
import useImport from "@/src/hooks/inventory/useImport";

export default function ImportScreen({ navigation }) {
  const [text, setText] = useState("");
  const { rows, ticked, problem, done, preview, tick, confirm, startOver } =
    useImport();

  useEffect(() => {
    const fromSettings =
      navigation.getState().routes.at(-2)?.name === "Settings";
    if (done) navigation.pop(fromSettings ? 2 : 1);
  }, [done, navigation]);

  if (done) return null;
  return (
    <>
      {rows ? (
        <ImportPreview
          rows={rows}
          ticked={ticked}
          onTick={tick}
          onConfirm={confirm}
        />
      ) : (
        <ImportSource
          text={text}
          problem={problem}
          onChangeText={setText}
          onSource={preview}
        />
      )}
      <LeaveGuard
        active={Boolean(rows || text.trim())}
        onBack={rows && startOver}
      />
    </>
  );
}
