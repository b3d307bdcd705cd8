import { CONTROL_KEYS, READABLE_KEYS } from "@/constants/params";
import { isDone } from "@/src/monitor/tasks/outcomes";
import * as runner from "@/src/monitor/tasks/runAction";
import { cancelRun, runOnGroup } from "@/src/store/groupStore";
import { runtime } from "@/src/store/runtime";
import {
  reconnect,
  setValue,
  slideValue,
  useSessionStore,
} from "@/src/store/sessionStore";
import { cancelTask, startTask } from "@/src/store/taskStore";

import { wait } from "../monitor/clock";
import { recordOf, truthOf } from "../monitor/support";

const { runAction } = runner;

// With these in a run, its monitors have to take turns at the sockets.
const CROWD = Array.from({ length: 63 }, (_, index) =>
  recordOf({ host: `192.168.9.${index + 1}`, port: 23, deviceId: 0 }),
);

/** What an action sets out to make true of a panel. */
function goalOf({ type, key, value, preset }) {
  const on = { power: "on", videoMute: false };
  return (
    {
      powerOn: on,
      powerOff: { power: "off" },
      preset: { ...on, ...preset?.values },
      set: { [key]: value },
    }[type] ?? {}
  );
}

/** Plays a script's steps on the app, and notes each of its `untruths`, going by the simulator. */
export default class Judge {
  untruths = [];
  #app;
  #room = 0;
  #running = 0;
  #asBuilt;
  /** For each panel: its states in order, and every "key value" that was its own or the user's. */
  #histories;
  #genuine;
  #changedAt = 0;
  #stopWatching;

  constructor(app) {
    this.#app = app;
    this.#asBuilt = app.panels.map(({ faults, replyMs }) => ({
      faults,
      replyMs,
    }));
    this.#histories = app.panels.map(() => []);
    this.#genuine = app.panels.map(() => new Set());
    app.panels.forEach((panel, index) => {
      this.#record(index);
      panel.on("change", () => this.#record(index));
    });
    this.#stopWatching = useSessionStore.subscribe((control) =>
      this.#judgeShown(control),
    );
    jest
      .spyOn(runner, "runAction")
      .mockImplementation((...call) => this.#judgeRun(...call));
    app.open(0, 0);
  }

  stop() {
    this.#stopWatching();
    runner.runAction.mockRestore();
  }

  tap([key, value]) {
    this.#allow(this.#room, { [key]: value });
    setValue(key, value);
  }

  async drag(volumes) {
    for (const volume of volumes) {
      this.#allow(this.#room, { volume });
      slideValue("volume", volume);
      await wait(70);
    }
    setValue("volume", volumes.at(-1));
  }

  startTask = (action) => void startTask(action);
  runOnGroup = (action) => void runOnGroup(action, this.#app.ids);
  reconnect = reconnect;

  cancel() {
    cancelTask();
    cancelRun();
  }

  changeRoom() {
    this.#room = 1 - this.#room;
    this.#app.open(this.#room, 0);
  }

  setWifi(local) {
    this.#app.setNetwork({ local });
  }

  async setInFront(inFront) {
    if (inFront) return this.#app.foreground();
    this.#app.background();
    await wait(5);
    if (this.#app.panels.some(({ connections }) => connections.open > 0))
      this.untruths.push("a socket stayed open in the background");
  }

  changeAtPanel([index, [key, value]]) {
    this.#app.panels[index].change({ [key]: value });
  }

  misbehave([index, faults]) {
    this.#app.panels[index].setFaults(faults);
  }

  delay([index, replyMs]) {
    this.#app.panels[index].replyMs = replyMs;
  }

  drop() {
    this.#app.panels[this.#room].dropConnections();
  }

  /** Ends the faults. The habits that each panel was built with stay. */
  recover() {
    this.#asBuilt.forEach(({ faults, replyMs }, index) => {
      this.misbehave([index, faults]);
      this.delay([index, replyMs]);
    });
  }

  /** Whether something other than a fault may still keep Control from the truth. */
  get isChanging() {
    const [first, second] = this.#app.panels;
    // A panel that goes off behind another's address takes connections and is silent, like a faulty one.
    const settleMs = first.host === second.host ? 35_000 : 15_000;
    return this.#running > 0 || Date.now() - this.#changedAt < settleMs;
  }

  /** What Control should show now, but for a query that the panel has never answered. */
  get expected() {
    const panel = this.#app.panels[this.#room];
    const { queries } = runtime.registry.stateOf(panel);
    const isReachable = ({ host, power }) =>
      host !== panel.host || power !== "eco";
    if (![panel, ...this.#app.lan.panels].every(isReachable))
      return { status: "disconnected", values: { volume: null } };
    const keys = CONTROL_KEYS.filter(
      (key) => key === "power" || queries.wasEverAnswered(key),
    );
    const values = keys.map((key) => [key, truthOf(panel)[key]]);
    // A habit, such as needing a gap, can cost a reconnect at any time.
    const status = expect.stringMatching(/^connect(ed|ing)$/);
    return { status, values: Object.fromEntries(values) };
  }

  #allow(index, values) {
    for (const entry of Object.entries(values))
      this.#genuine[index].add(entry.join(" "));
  }

  #record(index) {
    const state = truthOf(this.#app.panels[index]);
    const history = this.#histories[index];
    if (JSON.stringify(state) === JSON.stringify(history.at(-1))) return;
    history.push(state);
    this.#allow(index, state);
    this.#changedAt = Date.now();
  }

  #judgeShown({ monitor, values }) {
    const genuine = this.#genuine[this.#app.ids.indexOf(monitor?.id)];
    for (const key of READABLE_KEYS) {
      if (values[key] !== null && !genuine.has(`${key} ${values[key]}`))
        this.untruths.push(`${monitor.name} showed ${key} ${values[key]}`);
    }
  }

  #judgeRun(registry, monitors, action, options) {
    const goal = goalOf(action);
    const starts = this.#histories.map((history) => history.length - 1);
    const indexOf = ({ id }) => this.#app.ids.indexOf(id);
    const asked = action.type === "restart" ? { power: "off" } : goal;
    for (const monitor of monitors) this.#allow(indexOf(monitor), asked);

    const onResult = (monitor, result) => {
      if (!monitors.includes(monitor)) return;
      const since = this.#histories[indexOf(monitor)].slice(
        starts[indexOf(monitor)],
      );
      const cameTrue = ([key, value]) =>
        since.some((state) => state[key] === value);
      if (isDone(result) && !Object.entries(goal).every(cameTrue))
        this.untruths.push(`${monitor.name}'s ${action.type} was not done`);
      options.onResult(monitor, result);
    };
    this.#running += 1;
    const all = action.crowded ? [...monitors, ...CROWD] : monitors;
    return runAction(registry, all, action, {
      ...options,
      onResult,
    }).finally(() => {
      this.#running -= 1;
      this.#changedAt = Date.now();
    });
  }
}
