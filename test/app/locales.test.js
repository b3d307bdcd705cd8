import fs from "node:fs";
import path from "node:path";

import i18n, { LANGUAGES, localeFor } from "@/src/i18n";
import { PARAMS } from "@/constants/params";

const SOURCE = path.join(__dirname, "../../src");

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (language) =>
  Object.fromEntries(
    flatten(i18n.getResourceBundle(language)).map(([key, text]) => [
      key,
      (text.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );

test("the app speaks four languages", () => {
  expect(LANGUAGES).toEqual(["en", "de", "fr", "es"]);
});

test.each(["de", "fr", "es"])(
  "%s has English's keys and placeholders",
  (language) => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey("en"));
  },
);

test("every key that the source spells out exists", () => {
  const sections = Object.keys(i18n.getResourceBundle("en")).join("|");
  const keys = fs
    .readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(SOURCE, file), "utf8"))
    .flatMap(
      (code) =>
        code.match(new RegExp(`(?<=")(${sections})\\.[\\w.]+(?=")`, "g")) ?? [],
    );

  expect(keys).toContain("list.empty");
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test("every parameter and option has a label", () => {
  const { power, ...others } = PARAMS;
  const keys = Object.values(others).flatMap(({ key, label, options = [] }) => [
    label,
    ...options.map((option) => `option.${key}.${option}`),
  ]);
  expect([power.label, ...keys].filter((key) => !i18n.exists(key))).toEqual([]);
});

test("a name is shown as typed, whatever it holds", () => {
  const name = "$t(common.save) {{name}} <b> $&";
  expect(i18n.t("common.deleteQuestion", { name })).toBe(`Delete ${name}?`);
});

test.each([
  [null, ["de-AT", "en-GB"], "de-AT"],
  [null, ["nl-BE", "fr-BE"], "fr-BE"],
  [null, ["ja-JP"], "en"],
  ["es", ["de-AT"], "es"],
  ["en", ["de-AT", "en-GB"], "en-GB"],
  ["it", ["fr-FR"], "fr-FR"],
])(
  "with %s chosen on a phone set to %j, the locale is %s",
  (chosen, tags, expected) => {
    const phone = tags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    }));
    expect(localeFor(chosen, phone)).toBe(expected);
  },
);
