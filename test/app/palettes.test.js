import { PALETTES } from "@/constants/palettes";

function parse(colour) {
  if (colour.startsWith("rgba")) return colour.match(/[\d.]+/g).map(Number);
  return [...colour.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

/** The colour seen through layers, given from the bottom up. */
const blend = (layers) =>
  layers
    .map(parse)
    .reduce((below, [red, green, blue, alpha]) =>
      [red, green, blue].map(
        (channel, index) => channel * alpha + below[index] * (1 - alpha),
      ),
    );

function luminance(colour) {
  const [red, green, blue] = colour.map((channel) =>
    channel <= 10.31
      ? channel / 3294.6
      : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, layers) {
  const pair = [parse(text), blend(layers)].map(
    (colour) => luminance(colour) + 0.05,
  );
  return Math.max(...pair) / Math.min(...pair);
}

const AA = 4.5;
const STATUS = ["accent", "good", "busy", "bad"];

// Each tone, and the layers that it stands on above the gradient or a sheet.
const USES = [
  ...["ink", "muted"].flatMap((tone) =>
    [[], ["card"], ["glass"], ["card", "glass"]].map((on) => [tone, on]),
  ),
  ...STATUS.map((tone) => [tone, ["card"]]),
  ["placeholder", ["card", "glass"]],
  ["onAccent", ["accent"]],
  ["onAccent", ["bad"]],
];

test("the measure agrees with WCAG's reference values", () => {
  expect(contrast("#000000", ["#FFFFFF"])).toBeCloseTo(21);
  expect(contrast("#767676", ["#FFFFFF"])).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  test.each(USES)(
    "%s on %j passes AA at both ends of the gradient and on a sheet",
    (tone, on) => {
      for (const ground of [...palette.gradient, palette.sheet]) {
        const layers = [ground, ...on.map((layer) => palette[layer])];
        expect(contrast(palette[tone], layers)).toBeGreaterThanOrEqual(AA);
      }
    },
  );
});
