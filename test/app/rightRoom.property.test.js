import fc from "fast-check";

import { useBugStore } from "@/src/store/bugStore";
import { useFindingStore } from "@/src/store/findingStore";
import { checkAll, runOnGroup } from "@/src/store/groupStore";
import { fixAddresses, knownMoves } from "@/src/store/identityActions";
import { dismissLink, receiveLink, useLinkStore } from "@/src/store/linkStore";
import { reviseMonitors, saveMonitor } from "@/src/store/monitorActions";
import { enterRoom } from "@/src/store/roomStore";
import { useSavedStore } from "@/src/store/savedStore";
import { setValue } from "@/src/store/sessionStore";
import { startApp } from "@/src/store/startApp";
import { startTask } from "@/src/store/taskStore";
import { monitorLink } from "@/src/utils/inventory/link";
import { panelOnCard, updateFromCard } from "@/src/utils/monitors/cards";
import { newMonitor } from "@/src/utils/monitors/record";

import { finish, wait } from "../monitor/clock";
import Lan from "../monitor/Lan";
import { seeded } from "../monitor/properties";
import { changesOf, PRESET } from "../monitor/support";
import { launchWithMonitors } from "./phoneStorage";

const ROOMS = [0, 1, 2];
const HOSTS = [40, 41, 42, 43].map((last) => `192.168.1.${last}`);

const saved = () => useSavedStore.getState().monitors;

async function done(promise) {
  const { value, error } = await finish(Promise.resolve(promise));
  if (error) throw error;
  return value;
}

/** The whole app, without its screens, in a school that notes each change that reaches a wrong panel. */
async function openSchool(withMac) {
  const lan = new Lan();
  const panels = ROOMS.map((room) =>
    lan.add({ host: HOSTS[room], values: { standbyMode: "active" } }),
  );
  const records = panels.map(({ host, mac }, room) =>
    newMonitor({ name: `Room ${room}`, host, mac: withMac[room] ? mac : null }),
  );
  const services = {
    ...lan,
    network: { ...lan.network, subscribe: () => () => {} },
    links: { initial: async () => null, subscribe: () => () => {} },
    storage: await launchWithMonitors(records),
  };
  // `meant` is the room that the user is acting on, and `doubted` has the address where each last heard another panel.
  const school = {
    panels,
    cards: records.map(monitorLink),
    meant: null,
    doubted: [],
    wrong: [],
    changes: 0,
  };

  function judge(panel, line) {
    const { name, mac } = saved()[school.meant];
    const isAnothers = mac
      ? panel.mac !== mac
      : saved().some((other) => other.mac === panel.mac);
    const hasTold =
      panel.running || school.doubted[school.meant] === panel.host;
    school.changes += 1;
    if (isAnothers && hasTold)
      school.wrong.push(`${line} for ${name} reached ${panel.mac}`);
  }
  function noteMacTold(panel) {
    for (const [room, { host, mac }] of saved().entries()) {
      if (host !== panel.host || !mac) continue;
      if (mac === panel.mac) school.doubted[room] = null;
      else if (room === school.meant) school.doubted[room] = host;
    }
  }
  function noteEdits({ monitors }) {
    school.doubted = monitors.map(
      ({ host }, room) => school.doubted[room] === host && host,
    );
  }
  for (const panel of panels) {
    panel.on("command", ({ line }) => {
      if (changesOf({ lines: [line] }).length > 0) judge(panel, line);
      else if (line.includes("555") && panel.running) noteMacTold(panel);
    });
  }

  school.launch = async () => {
    useFindingStore.setState({}, true);
    const stop = await done(startApp(services));
    const stopNoting = useSavedStore.subscribe(noteEdits);
    school.quit = async () => {
      stop();
      stopNoting();
      await wait(3500);
    };
  };
  await school.launch();
  return school;
}

const TAPS = {
  mute: () => setValue("mute", true),
  on: () => startTask({ type: "powerOn" }),
  preset: () => startTask(PRESET),
};

async function tapIn(school, room, id, tap) {
  school.meant = room;
  enterRoom(id);
  await done(TAPS[tap]());
  await wait(4000);
}

const STEPS = {
  shuffle({ panels }, { hosts }) {
    for (const [room, panel] of panels.entries()) {
      if (panel.host !== hosts[room]) panel.dropConnections();
      panel.host = hosts[room];
    }
  },
  powerButton: ({ panels }, { room }) =>
    panels[room].change({ power: panels[room].running ? "standby" : "on" }),
  edit: (_, { room, hosts }) =>
    done(saveMonitor({ name: `Room ${room}`, host: hosts[0] }, saved()[room])),
  check: () => done(checkAll()),
  async fix(_, { ticks }) {
    await done(checkAll());
    await done(
      fixAddresses(knownMoves(saved()).filter((_move, index) => ticks[index])),
    );
  },
  control: (school, { room, tap }) =>
    tapIn(school, room, saved()[room].id, tap),
  group(school, { room, type }) {
    school.meant = room;
    return done(runOnGroup({ type }, [saved()[room].id]));
  },
  printCard: ({ cards }, { room }) =>
    (cards[room] = monitorLink(saved()[room])),
  // This user trusts the card, and takes its details whenever they are offered.
  async scanCard(school, { room, tap, ticks }) {
    receiveLink(school.cards[room]);
    const { savedId, opened, offer } = useLinkStore.getState();
    dismissLink();
    const monitor = saved()[room];
    if (offer)
      await done(reviseMonitors([monitor.id], updateFromCard(offer, monitor)));
    else if (ticks[0])
      await done(reviseMonitors([savedId], panelOnCard(opened.card, monitor)));
    await tapIn(school, room, savedId ?? monitor.id, tap);
  },
  restart: (school) => school.quit().then(school.launch),
};

const perRoom = fc.tuple(...ROOMS.map(() => fc.boolean()));
const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  room: fc.constantFrom(...ROOMS),
  hosts: fc.shuffledSubarray(HOSTS, { minLength: HOSTS.length }),
  tap: fc.constantFrom(...Object.keys(TAPS)),
  type: fc.constantFrom("powerOn", "powerOff"),
  ticks: perRoom,
});

test("under shuffled addresses, edits and old cards, no change reaches a panel that has told another MAC", async () => {
  let changes = 0;
  await fc.assert(
    fc.asyncProperty(
      perRoom,
      fc.array(step, { maxLength: 20, size: "max" }),
      async (withMac, steps) => {
        const school = await openSchool(withMac);
        try {
          for (const { name, ...choices } of steps) {
            const before = saved();
            await STEPS[name](school, choices);
            await wait(500);
            expect(
              saved().map(({ mac }, room) => before[room].mac && mac),
            ).toEqual(before.map(({ mac }) => mac));
          }
        } finally {
          await school.quit();
        }
        expect(school.wrong).toEqual([]);
        changes += school.changes;
      },
    ),
    seeded(60),
  );
  expect(changes).toBeGreaterThan(100);
  expect(useBugStore.getState().bugs).toEqual([]);
});
