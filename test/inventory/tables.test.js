import { imported, lines, preview, refusalOf } from "./support";

const plan = (...rows) => preview(lines(...rows)).rows;
const outcomes = (...rows) =>
  plan(...rows).map(({ line, kind, problems }) => [
    line,
    problems[0]?.code ?? kind,
  ]);

const LAB = "Lab 1,10.0.5.11,23,02:AA:00:00:00:0B,North";
const CAFE = '"Café, upper",10.0.5.12,4023,,South';
const HEADER = "name,ip,port,mac,group";

test.each([
  ["the usual columns", lines(HEADER, LAB, CAFE)],
  ["no header", lines(LAB, CAFE)],
  ["mixed line ends", `${HEADER}\r\n${LAB}\r${CAFE}\n`],
  ["a repeated header", lines(HEADER, LAB, HEADER, CAFE)],
  ["a header sorted into the rows", lines(LAB, HEADER, CAFE)],
  [
    "a title that is also a heading",
    lines("Building,North", HEADER, LAB, CAFE),
  ],
  [
    "spaces after commas",
    lines(
      "ip, name, mac, site",
      "10.0.5.11, Lab 1, 02aa0000000b, North",
      '10.0.5.12:4023, "Café, upper", n/a, South',
    ),
  ],
  [
    "German Excel",
    lines(
      "\uFEFFTafeln, Stand Mai;;;;;",
      ";;;;;",
      "ID;Gebäude;Raum;IP-Adresse;MAC-Adresse;Port",
      "701;North;Lab 1 ;10.000.005.011;02-aa-00-00-00-0b;",
      ";;;;;",
      "702;South;Café, upper;10.0.5.12;;4023",
    ),
  ],
  [
    "French pasted cells",
    lines(
      "Nom de l'écran\tAdresse\tAdresse IP\tAdresse MAC\tBâtiment",
      "Lab 1\t3 rue Haute\t10.0.5.11\t02aa.0000.000b\u00A0\tNorth",
      "Café, upper\t3 rue Haute\t10.0.5.12:4023\t\tSouth",
    ),
  ],
  [
    "Spanish with bars",
    lines(
      "AULA|Dirección IP|Puerto|Dirección MAC|Edificio",
      LAB.replace(/,/g, "|"),
      "Café, upper|10.0.5.12|4023||South",
    ),
  ],
  [
    "lines that only spaces divide",
    lines(
      "Lab 1 10.0.5.11 23 02:AA:00:00:00:0B North",
      "Café, upper 10.0.5.12 4023  South",
    ),
  ],
  [
    "a sep= line",
    lines(
      "sep=~",
      HEADER.replace(/,/g, "~"),
      LAB.replace(/,/g, "~"),
      "Café, upper~10.0.5.12~4023~~South",
    ),
  ],
])("reads %s", (_, text) => {
  expect(imported(text)).toMatchObject([
    {
      name: "Lab 1",
      host: "10.0.5.11",
      port: 23,
      mac: "02:AA:00:00:00:0B",
      group: "North",
      deviceId: 0,
    },
    {
      name: "Café, upper",
      host: "10.0.5.12",
      port: 4023,
      mac: null,
      group: "South",
      deviceId: 0,
    },
  ]);
});

test("names each wrong row's line and cause", () => {
  const rows = plan(
    "sep=,",
    "name,ip,port,mac,paced,notes",
    'A,10.0.5.1,,,,"on two',
    'lines"',
    "",
    "B,10.0.5.256",
    "a,10.0.5.3",
    "C,10.0.5.4,,1.23457E+11",
    ",10.0.5.5",
    "D,10.0.5.6:70000",
    "E,10.0.5.7,,,maybe",
    "F,G,10.0.5.8,,,,note",
  );
  const field = (name, error, text) => ({
    code: "field",
    field: name,
    error,
    text,
  });
  expect(rows.map(({ line, problems }) => [line, ...problems])).toEqual([
    [3],
    [6, field("host", "address", "10.0.5.256")],
    [7, { code: "nameTwice", host: "10.0.5.1" }],
    [8, field("mac", "macNumber", "1.23457E+11")],
    [9],
    [10, field("host", "port", "10.0.5.6:70000")],
    [11, { code: "setting", field: "paced", text: "maybe" }],
    [12, { code: "extraCells" }],
  ]);
});

test.each([
  ["is never closed", "C,10.0.5.3,"],
  ["meets a quoted cell", '"C, D",10.0.5.3,'],
  ["is closed by an inch mark", 'C,10.0.5.3,75"'],
])("a quote that %s costs only its own row", (_, last) => {
  expect(
    outcomes("name,ip,notes", 'A,10.0.5.1,"big', "B,10.0.5.2,", last),
  ).toEqual([
    [2, "brokenQuote"],
    [3, "new"],
    [4, "new"],
  ]);
});

test("a row of a file with no header is not taken for one", () => {
  expect(
    outcomes("Room 1,10.0.5.1,,,Building 1", "Room 2,,,,Building 1"),
  ).toEqual([
    [1, "new"],
    [2, "field"],
  ]);
});

test("a column of links does not turn a table into links", () => {
  const rows = plan(
    "name,ip,link",
    "A,10.0.5.1,boardwand://monitor?name=B&ip=10.0.5.2",
  );
  expect(rows).toMatchObject([{ values: { name: "A" }, kind: "new" }]);
});

test.each([
  [{ code: "empty" }, " \n,,\n"],
  [{ code: "empty" }, HEADER],
  [{ code: "empty" }, "Dear all, see you on Monday"],
  [{ code: "brokenQuote", line: 1 }, 'name,ip,"port,mac\nA,10.0.5.1,4023,'],
])("refuses with %j", (problem, text) => {
  expect(refusalOf(() => plan(text))).toEqual(problem);
});

test("skips a remark in an extra column, but not a row with the wrong separator", () => {
  expect(
    outcomes("asset;name;ip", "1;A;10.0.5.1", "spare;;", "2,B,10.0.5.2", "```"),
  ).toEqual([
    [2, "new"],
    [3, "noMonitor"],
    [4, "field"],
  ]);
});

test("no line above the header goes unmentioned", () => {
  expect(
    outcomes(
      "Panels",
      "A,10.0.5",
      "B,,,02:AA:00:00:00:01",
      "C,tbc",
      HEADER,
      LAB,
      HEADER,
    ),
  ).toEqual([
    [1, "noMonitor"],
    [2, "field"],
    [3, "field"],
    [4, "noMonitor"],
    [6, "new"],
    [7, "noMonitor"],
  ]);
});

test("a note that is too long costs only itself", () => {
  const text = `room,ip,notes\nA,10.0.5.1,${"long ".repeat(50)}`;
  expect(plan(text)).toMatchObject([
    { kind: "new", values: { note: null }, warnings: [{ code: "longNote" }] },
  ]);
});
