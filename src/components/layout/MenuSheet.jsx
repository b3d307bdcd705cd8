import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";

/** A list of `{ title, icon, onPress }` actions. */
export default function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card ruled>
        {items.map((item) => (
          <CardRow key={item.title} {...item} />
        ))}
      </Card>
    </Sheet>
  );
}
