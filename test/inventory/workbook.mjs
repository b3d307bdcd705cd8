import { strToU8, zipSync } from "fflate";

const WORKSHEET =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";

const cellXml = (value, place) =>
  typeof value === "number"
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;

function rowXml(cells, index) {
  const place = (column) => `${String.fromCharCode(65 + column)}${index + 1}`;
  const xml = cells.map((value, column) => cellXml(value, place(column)));
  return `<row r="${index + 1}">${xml.join("")}</row>`;
}

/** The bytes of an .xlsx file. Each sheet, by name, is rows of cells or the XML of its rows. */
export function workbook(sheets) {
  const each = (write) => Object.keys(sheets).map(write).join("");
  const files = {
    "xl/workbook.xml": `<workbook><sheets>${each(
      (name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`,
    )}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each(
      (_, n) =>
        `<Relationship Id="s${n}" Type="${WORKSHEET}" Target="s${n}.xml"/>`,
    )}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, n) => {
    const xml = Array.isArray(rows) ? rows.map(rowXml).join("") : rows;
    files[`xl/s${n}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  const entries = Object.entries(files).map(([name, xml]) => [
    name,
    strToU8(xml),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
