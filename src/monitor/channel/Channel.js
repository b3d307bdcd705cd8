import EventEmitter from "eventemitter3";

import Activity from "@/src/monitor/channel/Activity";
import Answers from "@/src/monitor/channel/Answers";
import CommandQueue from "@/src/monitor/channel/CommandQueue";
import Line from "@/src/monitor/channel/Line";
import Pacer from "@/src/monitor/channel/Pacer";
import MonitorError, { isLostReply } from "@/src/monitor/MonitorError";
import { endsConnection } from "@/src/monitor/protocol/commands";
import { decodeReply, NOTICES } from "@/src/monitor/protocol/replies";
import Nap from "@/src/utils/async/Nap";

// No job waits through more lost links than this, whatever the monitor does.
const LOSS_LIMIT = 6;

const ignore = () => {};

/**
 * The one way to an address: a queue, sent one command at a time over a socket that
 * opens when needed and closes when its last holder lets go. Emits:
 * - "reply" (command, { value, problem }) for each command's final answer
 * - "lost" ({ code, command, opened, answered }) when a link fails or won't open
 * - "recovered" when the monitor answers what it would not before
 * - "notice" (meaning), "stray", and "paced" once the monitor proves to need a gap
 */
export default class Channel extends EventEmitter {
  activity = new Activity();
  answers = new Answers();
  pacer = new Pacer();
  line;
  #queue = new CommandQueue();
  #holders = new Set();
  #nap = new Nap();
  #pumping = false;
  #inFlight = null;

  constructor(endpoint, newLink) {
    super();
    this.line = new Line(endpoint, newLink);
    this.line.on("close", (error) => this.#lose(error, { opened: true }));
    this.line.on("notice", (text) => this.#notice(NOTICES[text]));
    this.line.on("stray", () => {
      this.pacer.expectStrays();
      this.emit("stray");
    });
  }

  hold(holder) {
    this.#holders.add(holder);
  }

  /** Cancels the holder's jobs. The last holder's release closes the socket at once. */
  release(holder) {
    this.#holders.delete(holder);
    this.#queue.reject((job) => job.holder === holder);
    if (this.#inFlight?.holder === holder)
      this.#inFlight.reject(new MonitorError("cancelled"));
    if (this.#holders.size === 0) {
      this.line.close();
      this.answers.forgetSocket();
    }
    this.#nap.interrupt();
  }

  /**
   * Resolves to the reply's value. `command.first` is asked just before the send: it may
   * give a query that has to go ahead on this socket, or throw to call the command off.
   */
  send(command, { holder, urgent, spaced }) {
    return new Promise((resolve, reject) => {
      if (!this.#holders.has(holder)) throw new MonitorError("cancelled");
      this.#queue.add({ command, holder, urgent, spaced, resolve, reject });
      this.#nap.interrupt();
      this.#pump();
    });
  }

  async #pump() {
    if (this.#pumping) return;
    this.#pumping = true;
    try {
      while (this.#queue.next) await this.#advance(this.#queue.next);
    } finally {
      this.#pumping = false;
    }
  }

  /** Takes one step towards sending a job. By the next step, another may have overtaken it. */
  async #advance(job) {
    const { isOpen } = this.line;
    if (isOpen && !this.#isReady(job)) return;
    // Silence at a socket's first command fails the whole queue, so that is never hurried.
    const delay = this.pacer.delay(!isOpen || this.#needsGap(job));
    if (delay > 0) await this.#nap.take(delay);
    else if (isOpen) await this.#exchange(job);
    else await this.#open();
  }

  async #open() {
    const { error } = await this.line.open();
    if (error) this.#lose(error, { opened: false });
  }

  #isReady(job) {
    try {
      const command = job.command.first();
      if (!command) return true;
      // Whatever comes of it is in `answers` when `first` is asked again.
      const { holder, urgent } = job;
      const settlers = { resolve: ignore, reject: ignore };
      this.#queue.addFirst({ command, holder, urgent, ...settlers });
    } catch (error) {
      this.#queue.reject((other) => other === job, error);
    }
    return false;
  }

  #needsGap({ command, spaced, retried }) {
    // A query that failed last time is spaced, so that its failure needs no retry.
    const failedBefore = this.answers.failedBefore(command);
    return spaced || retried || failedBefore || command.type === "action";
  }

  async #exchange(job) {
    const { command } = job;
    job.hurried = this.pacer.markSent();
    this.#queue.remove(job);
    this.#inFlight = job;
    const { reply, error } = await this.line.send(command.line);
    this.#inFlight = null;
    this.pacer.markReplied();
    if (reply) this.#answered(job, decodeReply(command, reply));
    else this.#unanswered(job, error);
    if (error) this.#lose(error, { opened: true, command: !reply && command });
    // A task queues its next step a moment later, and should not find a read in its way.
    if (job.urgent && this.#queue.next?.urgent === false)
      await this.#nap.take(0);
  }

  #answered(job, outcome) {
    const { command, hurried, announced } = job;
    const { value, problem } = outcome;
    const power = command.type === "query" && command.key === "power" && value;
    // Of a reply and a notice that came together and disagree, either may be the newer.
    const disputed = power && announced && power !== announced;
    const doubtful =
      disputed || problem === "unreadable" || (problem && hurried);
    if (doubtful && this.#retry(job, problem === "refused")) return;

    if (!problem) this.#learnFromSuccess(job, value);
    this.answers.record(command, outcome);
    if (problem) job.reject(new MonitorError(problem));
    else job.resolve(value);
    this.emit("reply", command, outcome);
  }

  #unanswered(job, error) {
    const { command, hurried } = job;
    const silent = error.code === "silent";
    if (!isLostReply(error) || !this.line.answered) {
      job.reject(error);
    } else if (!silent && endsConnection(command)) {
      this.#answered(job, { value: command.value });
    } else {
      if (command.slow) this.activity.noteSwitch(command);
      this.answers.noteUnanswered(command, this.activity.busy);
      // It may well be at work on a slow command: a read will tell.
      const atWork = command.slow && silent && !hurried;
      if (atWork || !this.#retry(job, silent && hurried)) job.reject(error);
    }
  }

  #retry(job, blamesHurry) {
    const safe = !job.retried && job.command.type !== "action";
    if (!safe || !this.#holders.has(job.holder)) return false;
    this.#queue.addFirst(Object.assign(job, { retried: true, blamesHurry }));
    return true;
  }

  #learnFromSuccess({ command, blamesHurry }, value) {
    const { busy, busyUntil, warmingUp } = this.activity;
    // A busy monitor may simply have become ready between the two tries.
    if (blamesHurry) this.pacer.slowDown(busy ? busyUntil : Infinity);
    if (blamesHurry && !busy) this.emit("paced");

    // What it would not say while it started, its MAC above all, it may say now.
    const cameRound = warmingUp || this.answers.failedBefore(command);
    if (cameRound && command.key !== "power") {
      this.answers.forgetFailures();
      this.emit("recovered");
    }
    this.activity.noteSuccess(command, value);
  }

  #lose(error, { opened, command }) {
    const { code } = error;
    if (code === "cancelled") return;
    const { answered } = this.line;
    if (code === "unreachable") this.activity.noteAbsence();
    // A monitor that is slow to obey Power Off hangs up on a later socket.
    if (code === "dropped" && answered && this.activity.switchingOff)
      this.#notice({ power: "off", underWay: true });
    this.answers.forgetSocket();

    const hopeful = answered || (code === "silent" && this.activity.busy);
    this.#queue.reject((job) => {
      // Menu keys depend on those before them, so none follows one that was lost.
      const orphan =
        job.command.type === "action" && command?.type === "action";
      job.losses = (job.losses ?? 0) + 1;
      return !hopeful || orphan || job.losses > LOSS_LIMIT;
    }, error);
    this.emit("lost", { code, command, opened, answered });
  }

  #notice(meaning) {
    if (!meaning) return;
    if (meaning.power) {
      if (!this.activity.noteNotice(meaning)) return;
      this.answers.doubtPowerUnless(meaning.power);
      if (this.#inFlight) this.#inFlight.announced = meaning.power;
    }
    this.emit("notice", meaning);
  }
}
