import PickerSheet from "@/src/components/layout/PickerSheet";
import useChoiceWording from "@/src/hooks/inventory/useChoiceWording";

/** Picks the "encoding", the "sheet" or a field's column, whichever `subject` names. */
export default function ChoiceSheet({ preview, subject, onAnswer, onClose }) {
  const { titleOf, describe } = useChoiceWording(preview);
  const { options, chosen } = preview.choices[subject];
  return (
    <PickerSheet
      title={titleOf(subject)}
      choices={options.map((value) => ({ value, ...describe(subject, value) }))}
      value={chosen}
      onPick={(value) => onAnswer(subject, value)}
      onClose={onClose}
    />
  );
}
