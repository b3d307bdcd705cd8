import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import ChoiceSheet from "@/src/components/features/importing/ChoiceSheet";
import ColumnsCard from "@/src/components/features/importing/ColumnsCard";
import ConfirmButton from "@/src/components/features/importing/ConfirmButton";
import ImportRow from "@/src/components/features/importing/ImportRow";
import Offers from "@/src/components/features/importing/Offers";
import QuestionBanner from "@/src/components/features/importing/QuestionBanner";
import RowFinder from "@/src/components/features/importing/RowFinder";
import SetupCard from "@/src/components/features/importing/SetupCard";
import HeaderBar from "@/src/components/layout/HeaderBar";
import ListPage from "@/src/components/layout/ListPage";
import { searchRows } from "@/src/utils/inventory/previewImport";

/** What an import would do. `ticked` is the set of rows that it will save. */
export default function ImportPreview({
  preview,
  ticked,
  onAnswer,
  onTick,
  onConfirm,
}) {
  const { t } = useTranslation();
  const { source, question, choices, settings, listed } = preview;
  const [query, setQuery] = useState("");
  const [changing, setChanging] = useState(null);
  const wanted = useDeferredValue(query);
  const found = useMemo(() => searchRows(listed, wanted), [listed, wanted]);
  // The cards make way for the keyboard, which would cover the search and what it finds.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const focused = useIsFocused();
  if (!focused) return null;

  const cards = (
    <>
      {question && (
        <QuestionBanner
          preview={preview}
          onAnswer={onAnswer}
          onOther={setChanging}
        />
      )}
      {choices.host && <ColumnsCard preview={preview} onChange={setChanging} />}
      {settings.length > 0 && (
        <SetupCard settings={settings} ticked={ticked} onTick={onTick} />
      )}
    </>
  );

  return (
    <>
      <ListPage
        header={
          <HeaderBar title={t("importing.title")} subtitle={source.name} />
        }
        intro={
          <>
            {!isTyping && cards}
            <RowFinder
              rows={listed}
              found={found}
              query={query}
              ticked={ticked}
              onChangeQuery={setQuery}
              onTick={onTick}
            />
            {!isTyping && (
              <Offers
                preview={preview}
                found={found}
                onAnswer={onAnswer}
                onTick={onTick}
              />
            )}
          </>
        }
        footer={
          <ConfirmButton
            preview={preview}
            ticked={ticked}
            onConfirm={onConfirm}
          />
        }
        data={found}
        renderItem={({ item }) => (
          <ImportRow row={item} ticked={ticked.has(item)} onTick={onTick} />
        )}
      />
      {changing && (
        <ChoiceSheet
          preview={preview}
          subject={changing}
          onAnswer={onAnswer}
          onClose={() => setChanging(null)}
        />
      )}
    </>
  );
}
