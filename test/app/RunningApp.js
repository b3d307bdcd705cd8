import { AppState } from "react-native";

import { CONTROL_KEYS } from "@/constants/params";
import { useBugStore } from "@/src/store/bugStore";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import {
  cancelRun,
  runOnGroup,
  useGroupRunStore,
} from "@/src/store/groupStore";
import { markActive } from "@/src/store/monitorActions";
import { useNoticeStore } from "@/src/store/noticeStore";
import { findMonitor } from "@/src/store/savedStore";
import { activate, useSessionStore, watchKeys } from "@/src/store/sessionStore";
import { startApp } from "@/src/store/startApp";
import { useTaskStore } from "@/src/store/taskStore";
import { newMonitor } from "@/src/utils/monitors/record";

import { finish, wait } from "../monitor/clock";
import Lan from "../monitor/Lan";
import { expectNothingLeft } from "../monitor/support";
import { launchWithMonitors } from "./phoneStorage";

/** The app without its screens: its stores and links, over simulated panels on a fake clock. */
export default class RunningApp {
  lan = new Lan();
  /** The panels, chained ones included, and the id of the monitor that is saved for each. */
  panels = [];
  ids = [];
  /** The keys of the passing messages so far. */
  notices = [];
  #storage;
  #stops = [];
  #onAppState;
  #onNetwork;

  /**
   * Runs `scenario(app)` with a panel and a monitor for each of `rooms`, and expects no socket, timer
   * or bug to be left. A room's `saved` changes its record, and `chained` puts it behind the first.
   */
  static async with(rooms, scenario) {
    jest.clearAllTimers();
    const app = new RunningApp();
    const monitors = rooms.map((room, index) => app.#addRoom(room, index));
    app.#storage = await launchWithMonitors(monitors);
    await app.#launch();
    try {
      await scenario(app, ...app.panels);
    } finally {
      await app.#quit();
    }
    expect(app.takeBugs()).toEqual([]);
    await expectNothingLeft(app.lan);
  }

  get control() {
    return useSessionStore.getState();
  }

  get task() {
    return useTaskStore.getState();
  }

  monitor(index = 0) {
    return findMonitor(this.ids[index]);
  }

  finding(index = 0) {
    return findingOf(useFindingStore.getState(), this.monitor(index));
  }

  /** Each result of the latest group run as "outcome" or "outcome: code", in the rooms' order. */
  get results() {
    const { results } = useGroupRunStore.getState();
    return this.ids
      .flatMap((id) => results[id] ?? [])
      .map(({ outcome, error }) =>
        error ? `${outcome}: ${error.code}` : outcome,
      );
  }

  takeBugs() {
    const { bugs } = useBugStore.getState();
    useBugStore.setState({ bugs: [] });
    return bugs.map(({ error }) => error.stack);
  }

  async open(index = 0, thenMs = 1000) {
    markActive(this.ids[index]);
    activate(this.ids[index]);
    if (thenMs) await wait(thenMs);
  }

  async runOnAll(action) {
    await finish(runOnGroup(action, this.ids));
    await wait(100);
    return this.results;
  }

  background() {
    this.#onAppState("background");
  }

  foreground() {
    this.#onAppState("active");
  }

  /** Changes the phone's `local` or `address`, and lets the app know. */
  setNetwork(changes) {
    Object.assign(this.lan, changes);
    this.#onNetwork();
  }

  async restart() {
    await this.#quit();
    await this.#launch();
  }

  #addRoom({ saved, chained, ...options }, index) {
    const panel = chained
      ? this.panels[0].chain({ deviceId: index, ...options })
      : this.lan.add({
          host: `192.168.${1 + Math.floor(index / 200)}.${40 + (index % 200)}`,
          ...options,
        });
    const { host, mac, deviceId } = panel;
    const name = `Room ${index}`;
    const monitor = newMonitor({ name, host, mac, deviceId, ...saved });
    this.panels.push(panel);
    this.ids.push(monitor.id);
    return monitor;
  }

  async #launch() {
    jest
      .spyOn(AppState, "addEventListener")
      .mockImplementation((_, listener) => {
        this.#onAppState = listener;
        return { remove() {} };
      });
    const { tcp, udp, network } = this.lan;
    const subscribe = (listener) => {
      this.#onNetwork = listener;
      return () => {};
    };
    useFindingStore.setState({}, true);
    this.#stops = [
      cancelRun,
      await startApp({
        ...{ tcp, udp, network: { ...network, subscribe } },
        storage: this.#storage,
        links: { initial: async () => null, subscribe: () => () => {} },
      }),
      watchKeys(CONTROL_KEYS),
      useNoticeStore.subscribe(
        ({ notice }) => notice && this.notices.push([notice.key].flat()[0]),
      ),
      () => AppState.addEventListener.mockClear(),
    ];
  }

  async #quit() {
    this.#stops.forEach((stop) => stop());
    await wait(300);
  }
}
