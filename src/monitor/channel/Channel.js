import EventEmitter from "eventemitter3";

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

/**
 * The one way to an address: a queue, sent one command at a time over a socket that
 * opens when needed and closes when its last holder lets go. Emits:
 * - "reply" (command, { value, problem }) for each command's final answer
 * - "lost" ({ code, command, opened, answered }) when a link fails or won't open
 * - "notice" (meaning), "stray", and "paced" once the monitor proves to need a gap
 */
export default class Channel extends EventEmitter {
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
      // An extra reply would answer the next command, unless it falls into a gap.
      this.pacer.slowDown();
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
      this.#queue.add({
        command,
        holder,
        urgent,
        spaced,
        resolve,
        reject,
        losses: 0,
      });
      this.#nap.interrupt();
      this.#pump();
    });
  }

  async #pump() {
    if (this.#pumping) return;
    this.#pumping = true;
    for (let job; (job = this.#queue.next);) {
      if (!this.line.isOpen) {
        await this.line
          .open()
          .catch((error) => this.#lose(error, { opened: false }));
      } else if (this.#isReady(job)) {
        const delay = this.pacer.delay(this.#needsGap(job));
        await (delay > 0 ? this.#nap.take(delay) : this.#exchange(job));
      }
    }
    this.#pumping = false;
  }

  #isReady(job) {
    try {
      const command = job.command.first();
      if (!command) return true;
      // Whatever comes of it is in `answers` when `first` is asked again.
      const ignore = () => {};
      const { holder, urgent } = job;
      this.#queue.addFirst({
        command,
        holder,
        urgent,
        resolve: ignore,
        reject: ignore,
        losses: 0,
      });
    } catch (error) {
      this.#queue.reject((other) => other === job, error);
    }
    return false;
  }

  #needsGap({ command, spaced, retried }) {
    // A query that failed last time is spaced, so that its failure needs no retry.
    const failedBefore =
      command.type === "query" && this.answers.get(command) === null;
    return spaced || retried || failedBefore || command.type === "action";
  }

  async #exchange(job) {
    const { command } = job;
    const hurried = this.pacer.markSent();
    this.#queue.remove(job);
    this.#inFlight = job;
    await this.line.send(command.line).then(
      (reply) => this.#answered(job, decodeReply(command, reply), hurried),
      (error) => this.#unanswered(job, error, hurried),
    );
    this.#inFlight = null;
  }

  #answered(job, outcome, hurried) {
    const { value, problem } = outcome;
    const doubtful = problem === "unreadable" || (problem && hurried);
    if (doubtful && this.#retry(job, problem === "refused")) return;

    if (!problem && job.blamesHurry && this.pacer.noteGapHelped())
      this.emit("paced");
    if (!problem && job.command.slow) this.pacer.markBusy();
    this.answers.record(job.command, outcome);
    this.emit("reply", job.command, outcome);
    if (problem) job.reject(new MonitorError(problem));
    else job.resolve(value);
  }

  #unanswered(job, error, hurried) {
    const { command } = job;
    const { answered } = this.line;
    const lostReply = isLostReply(error);
    if (lostReply && command.slow) this.pacer.markBusy();

    if (answered && error.code === "dropped" && endsConnection(command)) {
      this.#answered(job, { value: command.value });
    } else if (!lostReply || !answered) {
      job.reject(error);
    } else if (command.slow && !hurried && error.code === "silent") {
      // It may well be at work on it: a read will tell.
      job.reject(error);
    } else if (!this.#retry(job, hurried && error.code === "silent")) {
      const shunned =
        job.unansweredBefore &&
        command.type === "query" &&
        command.key !== "power";
      if (shunned && !this.pacer.busy) this.answers.leaveOut(command);
      job.reject(error);
    }
    job.unansweredBefore = true;
    this.#lose(error, { opened: true, command });
  }

  #retry(job, blamesHurry) {
    if (
      job.retried ||
      job.command.type === "action" ||
      !this.#holders.has(job.holder)
    ) {
      return false;
    }
    this.#queue.addFirst(Object.assign(job, { retried: true, blamesHurry }));
    return true;
  }

  #lose(error, details) {
    if (error.code === "cancelled") return;
    const { answered } = this.line;
    this.answers.forgetSocket();
    // Menu keys depend on those before them, so none outlives a doubt.
    this.#queue.reject(
      (job) =>
        !answered || job.command.type === "action" || ++job.losses > LOSS_LIMIT,
      error,
    );
    this.emit("lost", { code: error.code, answered, ...details });
  }

  #notice(meaning) {
    if (!meaning) return;
    if (meaning.busy) this.pacer.markBusy();
    if (meaning.power) this.answers.forgetPower();
    this.emit("notice", meaning);
  }
}
