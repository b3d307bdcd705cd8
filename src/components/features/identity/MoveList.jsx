import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import { fixAddresses, knownMoves } from "@/src/store/identityActions";
import { useSavedStore } from "@/src/store/savedStore";
import { findClashes } from "@/src/utils/monitors/moves";

// A sheet draws all its rows at once, and a whole district's addresses can move.
const ROWS_AT_A_TIME = 60;
const CLASHES_NAMED = 5;

/** What the moves would leave on one address, the confirmation, and then each move with its tick, as they may be many. */
export default function MoveList({ onClose }) {
  const { t } = useTranslation();
  const monitors = useSavedStore((saved) => saved.monitors);
  // A check that is still running must not add a move that the user has not read.
  const [moves] = useState(() => knownMoves(monitors));
  const [unticked, setUnticked] = useState({});
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const ticked = moves.filter(({ monitor }) => !unticked[monitor.id]);
  // The banner names only rooms that have no row, so that a tick never changes the sheet's height.
  const [clashes] = useState(() => findClashes(moves, monitors));
  const arrivals = new Map(
    findClashes(ticked, monitors).map(({ monitor, staying }) => [
      staying.id,
      monitor,
    ]),
  );

  function detailOf({ monitor: { id, host }, foundAt }) {
    const found = t("identity.foundAt", { other: foundAt.name });
    if (!unticked[id]) return `${found}\n${host} → ${foundAt.host}`;
    const other = arrivals.get(id)?.name;
    return `${found}\n${t(other ? "identity.staysWith" : "identity.stays", { host, other })}`;
  }

  const toggle = ({ id }) => setUnticked({ ...unticked, [id]: !unticked[id] });

  async function confirm() {
    const { errors } = await fixAddresses(ticked);
    if (!errors) onClose();
  }

  if (moves.length === 0) return <Paragraph>{t("identity.noMoves")}</Paragraph>;
  return (
    <>
      <Paragraph>{t("identity.fixHelp")}</Paragraph>
      {clashes.length > 0 && (
        <Banner
          tone="busy"
          title={t("identity.clashes", { count: clashes.length })}
          message={[
            ...clashes.slice(0, CLASHES_NAMED).map(({ monitor, staying }) =>
              t("identity.clash", {
                name: staying.name,
                other: monitor.name,
                host: staying.host,
              }),
            ),
            t("identity.clashHelp"),
          ].join("\n")}
        />
      )}
      <ButtonRow>
        <PillButton text={t("common.cancel")} onPress={onClose} />
        <PillButton
          text={t("identity.confirm", { count: ticked.length })}
          look="filled"
          disabled={ticked.length === 0}
          onPress={confirm}
        />
      </ButtonRow>
      <Card ruled>
        {moves.slice(0, rows).map((move) => (
          <CardRow
            key={move.monitor.id}
            role="checkbox"
            title={move.monitor.name}
            detail={detailOf(move)}
            danger={arrivals.has(move.monitor.id)}
            checked={!unticked[move.monitor.id]}
            onPress={() => toggle(move.monitor)}
          />
        ))}
        {moves.length > rows && (
          <CardRow
            title={t("identity.more", { number: moves.length - rows })}
            onPress={() => setRows(rows + ROWS_AT_A_TIME)}
          />
        )}
      </Card>
    </>
  );
}
