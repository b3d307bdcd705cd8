import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";

/** One of several `{ value, title, detail, icon }` choices. Picking the present one counts too. */
export default function PickerSheet({
  title,
  choices,
  value,
  onPick,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card ruled role="radiogroup" aria-label={title}>
        {choices.map(({ value: choice, ...row }) => (
          <CardRow
            key={choice}
            role="radio"
            checked={choice === value}
            onPress={() => {
              onClose();
              onPick(choice);
            }}
            {...row}
          />
        ))}
      </Card>
      {children}
    </Sheet>
  );
}
