import { isLostReply } from "@/src/monitor/MonitorError";
import { dropsTooOften, mayReconnect } from "@/src/monitor/retry";
import { now } from "@/src/utils/async/clock";

const STEADY_MS = 5000;

/** How the app's contact with one panel is going. */
export default class LinkState {
  /** "untried", "answering", "lost" while it reconnects, or "failed" once it has given up. */
  name = "untried";
  /** Why it has failed. */
  error = null;
  /** How many times in a row something has taken the connection and then failed. */
  failures = 0;
  #losses = 0;
  #drops = 0;
  #gaveUnconfirmedReply = false;
  #answeringSince = 0;

  get isLive() {
    return this.name === "answering" || this.name === "lost";
  }

  noteAnswer() {
    if (this.name !== "answering") this.#answeringSince = now();
    if (now() - this.#answeringSince >= STEADY_MS) this.#drops = 0;
    if (!dropsTooOften(this.#drops)) this.failures = 0;
    this.#losses = 0;
    this.name = "answering";
    this.error = null;
  }

  noteUnconfirmedReply() {
    this.#gaveUnconfirmedReply = true;
  }

  /** An `expected` loss is one that the panel's state or habits explain. */
  noteLoss(error, expected) {
    const wasOpen = isLostReply(error);
    const wasDropped = wasOpen && error.code !== "silent";
    if (wasOpen && !expected) {
      this.#losses += 1;
      if (wasDropped) this.#drops += 1;
    }
    const counts = {
      losses: this.#losses,
      drops: wasDropped ? this.#drops : 0,
      replied: this.#gaveUnconfirmedReply,
    };
    this.#gaveUnconfirmedReply = false;
    if (this.name !== "failed" && wasOpen && mayReconnect(counts)) {
      if (this.name === "answering") this.name = "lost";
      return;
    }
    this.name = "failed";
    this.error = error;
    this.failures = wasOpen ? this.failures + 1 : 0;
  }
}
