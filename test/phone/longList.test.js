import {
  eventually,
  happen,
  heading,
  launch,
  phone,
  pressBack,
  see,
  store,
  TABLET,
  tap,
  type,
  used,
} from "./harness";

const mockDrawn = new Set();

// Each drawing of a row, or of its status alone, goes through here.
jest.mock("@/src/components/features/list/RowStatus", () => {
  const real = jest.requireActual("@/src/components/features/list/RowStatus");
  return function WatchedRowStatus(props) {
    mockDrawn.add(props.monitor.id);
    return real.default.type(props);
  };
});

// A screen holds a dozen, and FlashList draws a few more beyond its edge.
const FEW_ROWS = 40;

const WARDS = Array.from({ length: 999 }, (_, index) => ({
  name: `Ward ${index + 1}`,
  host: `10.0.${Math.floor(index / 250)}.${(index % 250) + 1}`,
}));

async function rowsDrawnBy(steps) {
  mockDrawn.clear();
  await steps();
  return [...mockDrawn];
}

describe("among 1,000 monitors", () => {
  beforeEach(async () => {
    store("Room 4", ...WARDS);
    // There the list stays beside the editor.
    await launch({ window: TABLET });
    await see(/^Ward 12 · /);
  });

  test("a check's result redraws one row", async () => {
    const connect = phone.tcp.connecting.hold();
    await tap("Check all");
    await eventually(() => expect(phone.tcp.connects).not.toEqual([]));
    const drawn = await rowsDrawnBy(async () => {
      await happen(connect);
      await see("On · HDMI 1");
    });
    expect(drawn).toEqual(["Room 4"]);
  });

  test("a selection redraws one row", async () => {
    await tap("Select");
    const drawn = await rowsDrawnBy(async () => {
      await tap(/^Ward 3 · /, "checkbox");
      await heading("1 selected");
    });
    expect(drawn).toEqual(["Ward 3"]);
  });

  test("an edit redraws one row", async () => {
    await tap("Options for Ward 3");
    const drawn = await rowsDrawnBy(async () => {
      await tap("Edit");
      await type("Port", "4023");
      await tap("Save");
      await see("Ward 3 · 10.0.0.3:4023");
    });
    expect(drawn).toEqual(["Ward 3"]);
  });
});

describe("under another screen, where rows have no height, the list draws few", () => {
  const wards = WARDS.slice(0, 99);

  test("when the app starts on Control", async () => {
    store(used("Room 4"), ...wards);
    const drawn = await rowsDrawnBy(async () => {
      await launch();
      await see("Connected");
      await pressBack();
      await see(/^Ward 8 · /);
    });
    expect(drawn.length).toBeLessThan(FEW_ROWS);
  });

  test("when an import fills it", async () => {
    store("Room 4");
    await launch();
    await tap("Settings");
    await tap("Import");
    const cells = wards.map(({ name, host }) => `${name},${host}`).join("\n");
    await type("Cells or a link", cells);
    await tap("Preview");
    const drawn = await rowsDrawnBy(async () => {
      await tap("Import 99 monitors");
      await see(/^Ward 8 · /);
    });
    expect(drawn.length).toBeLessThan(FEW_ROWS);
  });
});
