const DEVICE =
  "(monitor|panel|display|screen|device|gerate?|bildschirm|ecran|moniteur|appareil|pantalla|dispositivo|equipo)";
const ROOM = "((class)?room|(klassen)?(raum|zimmer)|salle|sala|aula)";
const NAME = "(name|nom|nombre)";
const NUMBER = "(number|nummer|numero|nr|no?)";
const ADDRESS = "(add?ress?e?|addr|direccion)";
const GROUP = "(group|gruppen?|groupe|grupo)";
const BUILDING = "(building|gebaude|batiment|edificio)";
const PLACE = "(location|standort|ort|emplacement|lieu|ubicacion)";
const HOST = "(host|hote|client(host)?|computer|rechner|dns)";

/** The word alone, or with its companion on either side: "IP address", "Adresse IP". */
const phrase = (word, companion) => `${companion}?${word}${companion}?`;

// Each field's headings, the surest first. A bare "ID" is a row number or an asset tag.
const HEADINGS = {
  host: [
    phrase(`(${phrase("(lan|static|client)?ipv?", ADDRESS)})`, DEVICE),
    ADDRESS,
    "host|hote",
  ],
  mac: [
    phrase(
      `(${phrase("(lan|ethernet|wired)?mac(lan|ethernet)?", ADDRESS)})`,
      DEVICE,
    ),
    `(physical|physische|hardware|hw|ethernet)${ADDRESS}|${ADDRESS}(physique|fisica)`,
  ],
  port: [
    phrase("((tcp|telnet)(port|puerto)|(port|puerto)(tcp|telnet))", NUMBER),
    phrase("(port|puerto)", NUMBER),
  ],
  name: [
    phrase(NAME, DEVICE),
    phrase(ROOM, NAME),
    phrase(ROOM, NUMBER),
    "label|bezeichnung|libelle",
    DEVICE,
    `host|${HOST}${NAME}|${NAME}${HOST}`,
    PLACE,
  ],
  group: [phrase(GROUP, NAME), phrase(BUILDING, NAME), PLACE, "site|campus"],
  note: [
    "not[ea]s?|notiz(en)?",
    "(comment|remark|commentaire|remarque|comentario)s?|observaciones|kommentare?|(be|an)merkung(en)?",
  ],
  deviceId: [`${DEVICE}id|id${DEVICE}`],
  wakeAddress: [
    `(wake|wol|weck)${ADDRESS}|${ADDRESS}(reveil|activacion)`,
    "wake",
  ],
  inputs: ["inputsettings"],
  paced: ["paced"],
  starred: ["starred"],
};

const PATTERNS = Object.entries(HEADINGS).map(([field, sources]) => [
  field,
  sources.map((source) => new RegExp(`^(${source})$`)),
]);

const MAX_HEADING = 80;

/** The fields that a cell could be the heading of, each with its rank (0 is surest). */
export function readHeading(cell) {
  if (!cell || cell.length > MAX_HEADING) return {};
  const letters = cell
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .replace(/\([^()]*\)|\b(del?|du|la|[ld](?=['’]))\b|[^a-z]/g, "");
  const ranks = PATTERNS.map(([field, patterns]) => [
    field,
    patterns.findIndex((pattern) => pattern.test(letters)),
  ]);
  return Object.fromEntries(ranks.filter(([, rank]) => rank >= 0));
}

export const namesAddress = (cell) => "host" in readHeading(cell);
