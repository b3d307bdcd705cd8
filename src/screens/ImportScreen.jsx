import { useEffect, useState } from "react";

import BusyCover from "@/src/components/features/importing/BusyCover";
import ImportPreview from "@/src/components/features/importing/ImportPreview";
import ImportSource from "@/src/components/features/importing/ImportSource";
import LeaveGuard from "@/src/components/layout/LeaveGuard";
import useImport from "@/src/hooks/inventory/useImport";

export default function ImportScreen({ navigation }) {
  const [text, setText] = useState("");
  const { preview, done, ...importing } = useImport();

  useEffect(() => {
    const fromSettings =
      navigation.getState().routes.at(-2)?.name === "Settings";
    if (done) navigation.pop(fromSettings ? 2 : 1);
  }, [done, navigation]);

  if (done) return null;
  return (
    <>
      {preview ? (
        <ImportPreview
          preview={preview}
          ticked={importing.ticked}
          onAnswer={importing.answer}
          onTick={importing.tick}
          onConfirm={importing.confirm}
        />
      ) : (
        <ImportSource
          text={text}
          problem={importing.problem}
          onChangeText={setText}
          onChooseFile={importing.chooseFile}
          onPaste={importing.paste}
          onPreview={() => importing.readText(text)}
        />
      )}
      {importing.busy && <BusyCover />}
      <LeaveGuard
        active={Boolean(preview || text.trim())}
        onBack={preview && importing.startOver}
      />
    </>
  );
}
