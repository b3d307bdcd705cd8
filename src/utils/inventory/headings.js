const DEVICE =
  "(monitor|panel|display|screen|device|gerate?|bildschirm|ecran|moniteur|appareil|pantalla|dispositivo|equipo)";
const ROOM = "((class)?room|(klassen)?(raum|zimmer)|salle|sala|aula)";
const NAME = "(name|nom|nombre)";
const NUMBER = "(number|nummer|numero|nr|no?)";
const ADDRESS = "(add?ress?e?|addr|direccion)";
const GROUP = "(group|gruppen?|groupe|grupo)";
const BUILDING = "(building|gebaude|batiment|edificio)";
const PLACE = "(location|standort|ort|emplacement|lieu|ubicacion)";

/** The word alone, or with its companion on either side: "IP address", "Adresse IP". */
const phrase = (word, companion) => `${companion}?${word}${companion}?`;

// Each field's headings, the surest first. A bare "ID" is a row number or an asset tag.
const HEADINGS = {
  host: [
    phrase("(lan|static)?ipv?", ADDRESS),
    ADDRESS,
    "host|hote",
    "hostname",
  ],
  name: [
    `${NAME}|${DEVICE}${NAME}|${NAME}${DEVICE}`,
    phrase(ROOM, NAME),
    phrase(ROOM, NUMBER),
    "label|bezeichnung|libelle",
    DEVICE,
    "host(name)?",
    PLACE,
  ],
  port: [phrase("(tcp|telnet)?(port|puerto)(tcp|telnet)?", NUMBER)],
  mac: [
    phrase("(lan|ethernet|wired)?mac(lan|ethernet)?", ADDRESS),
    `(physical|physische|hardware|ethernet)${ADDRESS}|${ADDRESS}(physique|fisica)`,
  ],
  group: [phrase(GROUP, NAME), phrase(BUILDING, NAME), PLACE, "site|campus"],
  deviceId: [`${DEVICE}id|id${DEVICE}`],
  wakeAddress: [
    `(wake|wol|weck)${ADDRESS}|${ADDRESS}(reveil|activacion)`,
    "wake",
  ],
  inputs: ["inputsettings"],
  paced: ["paced"],
  macLearnt: ["maclearnt"],
};

const PATTERNS = Object.entries(HEADINGS).map(([field, sources]) => [
  field,
  sources.map((source) => new RegExp(`^(${source})$`)),
]);

/** In the order in which they claim a column that two of them could use. */
export const COLUMN_FIELDS = Object.keys(HEADINGS);

/** The fields that a cell could be the heading of, each with its rank (0 is surest). */
export function readHeading(cell) {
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

/** The fields that these cells name. */
export const fieldsNamed = (cells) =>
  new Set(cells.flatMap((cell) => Object.keys(readHeading(cell))));
