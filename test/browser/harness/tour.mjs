import { expect, test } from "./index.mjs";
import { LESSON, OTHER_MAC, minutesAgo } from "./samples.mjs";

// As long as a name may be, with nowhere to break.
const LONG = "Mehrzweckveranstaltungsraumhauptgebaeude";

const CELLS = `name,ip,port,mac,group
${LONG},192.168.1.40
Lab 1,192.168.1.99
Lab 2,192.168.1.62,23,,Annex
Hall,192.168.1.70
Gym,192.168.1.300`;

const tap =
  (...names) =>
  ({ app }) =>
    app.tap(...names);

const follow =
  (query, ...before) =>
  async ({ app, phone }) => {
    await app.tap(...before);
    await phone.openLink(`boardwand://monitor?${query}`);
  };

const openRoom =
  (name, ...after) =>
  async ({ app }) => {
    await goToList(app);
    await app.row(name).click();
    await app.tap(...after);
  };

const fromList =
  (...names) =>
  async ({ app }) => {
    await goToList(app);
    await app.tap(...names);
  };

// Beside the list, Control has no Back button.
async function goToList(app) {
  const way = app.button(/^(Close|Back)$/).first();
  while (await way.isVisible()) await way.click();
}

async function typeBadAddress({ app }) {
  await app.fill({ "IP address": "10.0.0.1", Port: "0" });
  await app.tap("Optional fields", "Save");
}

async function previewCells({ app }) {
  await app.fill({ "Cells or a link": CELLS });
  await app.tap("Preview");
}

async function searchInVain({ app }) {
  await fromList("Search")({ app });
  await app.fill({ Search: "cellar" });
}

/** Every screen and sheet: its name, the way there from the one before, and words that show it is ready. */
// prettier-ignore
const STOPS = [
  ["Still here", tap(), "You have been away"],
  ["Control", tap("Yes, I’m here"), /^70$/],
  ["Change room", tap(`${LONG}, change room`), "is one of my rooms"],
  ["Menu keys", tap("Close", "Menu keys"), "Source"],
  ["Presets", tap("Close", "Presets"), "New preset"],
  ["Preset editor", tap("Edit Start lesson"), "What to keep"],
  ["Advanced", tap("Back", "More settings"), "Classroom"],
  ["Picker", tap("Standby power mode"), "Uses the least power"],
  ["Share", tap("Close", "Share"), "Copy link"],
  ["Inputs", tap("Close", "Inputs"), "Name each input"],
  ["Details", tap("Back", "Monitor details"), "Off, fixed address"],
  ["Restart", tap("Restart"), "Its screen goes dark"],
  ["Log", tap("Cancel", "Command log"), "Share log"],
  ["Test report", tap("Close", "Back", "Edit", "Test connection"), "SIM3652"],
  ["Editor with errors", typeBadAddress, "Use a port from"],
  ["Discard", tap("Back"), "Keep editing"],
  ["Offer", follow(`name=${LONG}&ip=192.168.1.70`, "Discard"), "You already have"],
  ["Broken link", follow("name=Hall", "Cancel"), "incomplete or damaged"],
  ["Another panel", openRoom("Lab 2"), "Accept this monitor"],
  ["Power On", openRoom("Attic", "Power on"), "Waking…"],
  ["Failed Power On", tap("Cancel", "Attic, change room", "Lab 1", "Power on"), "Add the MAC address"],
  ["List", fromList(), "Check all"],
  ["Monitor menu", tap("Options for Attic"), "Monitor details"],
  ["Delete", tap("Delete"), "It is removed from this app"],
  ["New monitor", tap("Cancel", "Add monitor"), "Optional fields"],
  ["Selection", fromList("Select", "Select all"), "4 selected"],
  ["Selection menu", tap("More actions"), "Print room cards"],
  ["Group input", tap("Switch input"), "Slot-in PC"],
  ["Group preset", tap("Close", "More actions", "Run preset"), "Laptop ·"],
  ["Group question", tap("Start lesson"), "on 4 monitors?"],
  ["Move", tap("Cancel", "More actions", "Move to group"), "A building or a floor"],
  ["Message", tap("Back", "More actions", "Message on screen"), "Show on 4 monitors"],
  ["Results", tap("Back", "More actions", "Switch input", "VGA", "Switch input"), "Wrong MAC: another monitor"],
  ["Checked list", tap("Close", "Check all"), "On · VGA"],
  ["Search", searchInVain, "No monitor matches"],
  ["Settings", tap("Close search", "Settings"), "Appearance"],
  ["Language", tap("App language"), "This changes Boardwand only"],
  ["Preparing", tap("Close", "How to prepare a monitor"), "Allow control"],
  ["Privacy", tap("Close", "Privacy"), "Nothing is collected"],
  ["Wake-on-LAN", tap("Close", "Wake-on-LAN"), "Wake port"],
  ["Import", tap("Back", "Import"), "Choose file"],
  ["Import preview", previewCells, "1 conflict"],
  ["Empty list", tap("Back", "Back", "Discard", "Back", "Select", "Select all", "More actions", "Delete", "Delete"), "No monitors yet"],
];

/** Opens the app with awkward data, and calls `inspect(name)` on every screen and sheet. */
export async function tour({ app, phone, school }, inspect, prefs) {
  school.panel("Lab 1").setFaults({ refuseConnections: true });
  await phone.open({
    active: LONG,
    monitors: [
      {
        panel: "Room 4",
        name: LONG,
        group: LONG,
        inputs: { hdmi2: { name: LONG } },
        lastUsedAt: minutesAgo(60),
      },
      { panel: "Lab 1", group: "A", mac: null, lastUsedAt: minutesAgo(90) },
      { panel: "Lab 2", group: "A", mac: OTHER_MAC },
      { name: "Attic", group: "A", host: "192.168.1.9", mac: OTHER_MAC },
    ],
    prefs: { presets: [LESSON, { ...LESSON, id: "2", name: LONG }], ...prefs },
  });
  for (const [name, go, sign] of STOPS) {
    await test.step(name, async () => {
      await go({ app, phone });
      await expect(
        app.surface.getByText(sign).filter({ visible: true }).first(),
      ).toBeVisible();
      await inspect(name);
    });
  }
}
