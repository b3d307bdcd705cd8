import EventEmitter from "eventemitter3";

import CommandLog from "@/src/monitor/channel/CommandLog";
import Connector from "@/src/monitor/channel/Connector";
import Pacer from "@/src/monitor/channel/Pacer";
import ReplyCheck from "@/src/monitor/channel/ReplyCheck";
import RequestQueue from "@/src/monitor/channel/RequestQueue";
import MonitorError, {
  attempt,
  isMonitorError,
} from "@/src/monitor/MonitorError";
import {
  decodeReply,
  mayBeCutShort,
  NOTICES,
} from "@/src/monitor/protocol/replies";
import { now } from "@/src/utils/async/clock";
import { onAbort } from "@/src/utils/async/signals";

const CONNECT_TIMEOUT_MS = 3000;

/**
 * The one way to an address: order, pace, and a socket that opens when it is needed and
 * closes when nobody holds it. It sends nothing twice, and knows nothing of power. Emits:
 * - "reply" (command, { value, problem }), "unconfirmedReply" (command) or "unanswered" (command)
 * - "notice" (meaning), and "shifted" when earlier replies may have answered other commands
 * - "lost" (error, command) when the socket fails or won't open, and "released"
 * - "paced" once the monitor has proved to need a gap between commands
 */
export default class Channel extends EventEmitter {
  log = new CommandLog();
  #pacer = new Pacer(() => this.emit("paced"));
  #check = new ReplyCheck();
  #queue = new RequestQueue();
  #connector;
  #newLink;
  #holders = 0;
  #link = null;
  #isOpen = false;
  #connections = 0;
  #hasAnswered = false;
  #exchange = null;
  #timer = null;

  constructor(endpoint, newLink) {
    super();
    this.#connector = new Connector(endpoint);
    this.#newLink = newLink;
  }

  /** Whether replies are known to match their commands. */
  get inStep() {
    return this.#check.inStep;
  }

  /** Keeps the socket until the signal aborts. The last holder closes it within that call. */
  hold(signal) {
    this.#holders += 1;
    onAbort(signal, () => {
      this.#holders -= 1;
      if (this.#holders > 0) return;
      this.#close();
      this.#hasAnswered = false;
      this.#pacer.speedUp();
      this.emit("released");
    });
  }

  closed() {
    return this.#connector.closed();
  }

  /**
   * Resolves when the socket is open and this request may `send`. It keeps its place from one
   * turn to the next, until it calls `leave`. A request is `{ deviceId, urgent, signal }`. With
   * `connectMs` it gives up on a connect early, which then counts as no failure of the monitor.
   */
  turn(request, spaced) {
    const turn = this.#queue.wait(request, spaced);
    this.#advance();
    return turn;
  }

  leave(request) {
    this.#queue.remove(request);
    // A task asks for its next step a moment later, and should not find a read in its way.
    if (request.urgent && this.#queue.next?.request.urgent === false)
      this.#advanceIn(0);
    else this.#advance();
  }

  /** Gives `{ value }`, `{ problem }`, or null for a reply that is not believed yet. */
  async send(command, isPoll) {
    const link = this.#link;
    if (!this.#isOpen) throw new MonitorError("cancelled");
    const exchange = { command, isPoll, sentAt: now(), notices: [] };
    this.#exchange = exchange;
    this.#pacer.noteSend();
    const { value: reply } = await attempt(
      link.send(command.line),
      isMonitorError,
    );
    if (link !== this.#link) throw new MonitorError("cancelled");

    this.#exchange = null;
    const result = reply ? this.#judge(exchange, reply) : null;
    if (result) this.emit("reply", command, result);
    else if (reply) this.emit("unconfirmedReply", command);
    else this.#noteUnanswered(command);
    for (const notice of exchange.notices) this.emit("notice", notice);
    // A link's "close" can overtake its reply, so it is held back until here.
    const failure =
      exchange.error && this.#lose(exchange.error, reply ? null : command);
    if (failure && !result) throw failure;
    return result;
  }

  #advanceIn(ms) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.#advance(), ms);
  }

  #advance() {
    clearTimeout(this.#timer);
    const { request, spaced } = this.#queue.next ?? {};
    if (!request || (this.#link && !this.#isOpen)) return;
    // Silence at a socket's first command counts against the monitor, so that is never hurried.
    const sendAt = this.#pacer.nextSendAt(spaced || !this.#isOpen);
    const waitMs = Math.max(sendAt, this.#check.quietUntil) - now();
    if (waitMs > 0) this.#advanceIn(Math.ceil(waitMs));
    else if (this.#isOpen) this.#queue.grantNext();
    else this.#open(request);
  }

  async #open(request) {
    const link = this.#newLink();
    this.#link = link;
    link.on("notice", (text) => this.#onNotice(text));
    link.on("noise", (text) => this.log.addUnasked(text));
    link.on("stray", (text) => this.#onStray(text));
    link.on("close", (error) => {
      if (this.#exchange) this.#exchange.error = error;
      else this.#lose(error);
    });
    const timeoutMs = request.connectMs ?? CONNECT_TIMEOUT_MS;
    const connecting = this.#connector.connect(link, timeoutMs);
    const { error } = await attempt(connecting, () => true);
    if (link !== this.#link) return;

    if (!error) {
      this.#isOpen = true;
      this.#connections += 1;
    } else if (isMonitorError(error) && !request.connectMs) {
      this.#lose(error);
    } else {
      this.#close();
      this.#queue.reject(error, (other) => other === request);
    }
    this.#advance();
  }

  #judge({ command, isPoll, sentAt, notices }, reply) {
    this.#hasAnswered = true;
    const { lineEnding } = this.#link;
    const result = decodeReply(command, reply);
    const heard = { command, reply, replyMs: now() - sentAt, ...result };
    this.log.addReply({ ...heard, lineEnding });
    // A query that the monitor is known to refuse says nothing about its pace.
    const refused = result.problem === "refused";
    const isKnown = refused && !this.#check.isNews(heard);
    if (isKnown) this.#pacer.noteReply();
    else this.#pacer.noteResult(command.line, !refused, this.#connections);

    // No other query follows a reading of standby, so none would show that it was shifted.
    const suspect =
      isPoll ||
      result.value === "off" ||
      (lineEnding === "none" && mayBeCutShort(command, reply));
    // Of a reply and a notice that came together and disagree, either may be the newer.
    const announced = notices.findLast(({ power }) => power)?.power;
    const disputed =
      command.key === "power" && announced && announced !== result.value;
    const tooSoon =
      command.type === "query" && refused && !isKnown && this.#pacer.wasHurried;
    const believed = this.#check.believes({ ...heard, suspect, disputed });
    return believed && !tooSoon ? result : null;
  }

  #onNotice(text) {
    this.log.addUnasked(text);
    if (!NOTICES[text]) return;
    // A notice can overtake the reply to the command that caused it, so it waits for that.
    if (this.#exchange) this.#exchange.notices.push(NOTICES[text]);
    else this.emit("notice", NOTICES[text]);
  }

  #onStray(text) {
    this.log.addUnasked(text);
    this.#pacer.noteStray();
    if (this.#check.isShifted(text)) this.emit("shifted");
  }

  #lose(failure, command) {
    // A monitor that greets in words of its own and then stalls looks like another device.
    const isKnown = failure.code === "notMonitor" && this.#hasAnswered;
    const error = (isKnown && failure.cause) || failure;
    const doing = command?.line ?? (this.#isOpen ? "idle" : "connect");
    this.log.addFailure(doing, error);
    if (command && error.code === "silent")
      this.#pacer.noteResult(command.line, false, this.#connections);
    this.#close();
    this.emit("lost", error, command);
    // Each device ID fails alone: the requests for the others wait for the next socket.
    if (command) this.#queue.failDevice(command.deviceId, error);
    else this.#queue.reject(error, () => true);
    return error;
  }

  #close() {
    const unanswered = this.#exchange?.command;
    if (this.#link) this.#connector.close(this.#link);
    this.#link = null;
    this.#isOpen = false;
    this.#exchange = null;
    this.#check.forgetSocket();
    if (unanswered) this.#noteUnanswered(unanswered);
  }

  #noteUnanswered(command) {
    this.#check.noteMissingReply();
    this.emit("unanswered", command);
  }
}
