import { Buffer } from "node:buffer";

import { lists } from "./faults.mjs";
import {
  concernsPower,
  interpret,
  parseCommand,
  switchesPowerOrInput,
} from "./firmware.mjs";
import { Timeline } from "./Timeline.mjs";
import {
  WEB_SERVER_REPLY,
  ended,
  greeting,
  replyPackets,
  replyText,
} from "./wording.mjs";

const MIN_GAP_MS = 200;
const LINE_LIMIT = 1024;
const FLOOD_CHUNK = "x".repeat(2048);
const FLOOD_EVERY_MS = 10;

/** One client's conversation with a panel, over a `wire` of write(bytes) and close(). */
export class Connection {
  #panel;
  #wire;
  #onClosed;
  #outbox = new Timeline();
  #unsent = new Set();
  #floodTimer = null;
  #partial = "";
  #inFlight = 0;
  #replies = 0;
  #hung = false;
  #hangingUp = false;
  #closed = false;

  constructor(panel, wire, onClosed) {
    this.#panel = panel;
    this.#wire = wire;
    this.#onClosed = onClosed;
    const { faults } = panel;
    if (faults.dropOnConnect) this.hangUp();
    this.#send(greeting(faults));
    for (const { text, dueAt } of panel.unsent.splice(0))
      this.#sendPacket(text, dueAt - performance.now());
    if (faults.overheating) this.announce("INFO7");
    this.setFlooding(faults.flood);
  }

  /** Takes bytes or text from the client, however they were split. */
  receive(bytes) {
    const lines = (this.#partial + Buffer.from(bytes).toString("latin1")).split(
      "\r",
    );
    this.#partial = lines.pop().slice(-LINE_LIMIT);
    for (const line of lines) {
      // Telnet clients follow CR with LF or NUL.
      const text = line.replace(/^[\n\0]/, "");
      if (text && !this.#closed) this.#handle(text);
    }
  }

  announce(line) {
    const { faults } = this.#panel;
    if (!faults.notMonitor) this.#send(ended(line, faults));
  }

  setFlooding(flooding) {
    clearInterval(this.#floodTimer);
    this.#floodTimer = flooding
      ? setInterval(() => this.#write(FLOOD_CHUNK), FLOOD_EVERY_MS)
      : null;
  }

  /** Closes from the panel's side, once what it has to say is out. */
  hangUp() {
    this.#hangingUp = true;
    this.#outbox.add(0, () => this.drop());
  }

  /** Closes from the panel's side at once. */
  drop() {
    if (this.#closed) return;
    this.close();
    this.#wire.close();
  }

  /** The client has gone. */
  close() {
    if (this.#closed) return;
    this.#closed = true;
    this.#outbox.clear();
    if (this.#panel.faults.lateReplies) this.#panel.unsent = [...this.#unsent];
    this.setFlooding(false);
    this.#onClosed();
  }

  #handle(line) {
    const parsed = parseCommand(line);
    const panel =
      this.#panel.chained.find(
        ({ deviceId }) => deviceId === parsed.deviceId,
      ) ?? this.#panel;
    const { faults } = panel;
    const command = panel.recordCommand(parsed, this.#inFlight + 1);
    const isDeaf = faults.silent || faults.flood || panel.power === "eco";
    if (isDeaf || this.#hung || this.#hangingUp) return;
    if (faults.notMonitor) return this.#send(WEB_SERVER_REPLY, panel.replyMs);
    if (lists(faults.dropOn, command)) return this.drop();
    if (faults.echo) this.#send(`${line}\r`);

    const outcome = this.#decide(panel, command);
    if (!outcome) return;
    const busyMs = switchesPowerOrInput(command) ? faults.slowSwitchMs : 0;
    if (faults.closeOnPowerOff && lists(["00 0"], command)) this.hangUp();
    else if (!panel.chance.happens(faults.lossPercent))
      this.#reply(
        panel,
        command,
        replyText(outcome, command, faults),
        panel.replyMs + busyMs,
      );
    if (outcome.effect && !lists(faults.noEffect, command))
      panel.applyAfter(busyMs + faults.staleMs, outcome.effect);
  }

  /** Null stands for a command that is ignored. */
  #decide(panel, command) {
    const { faults } = panel;
    if ((command.deviceId ?? panel.deviceId) !== panel.deviceId) return null;
    const pace = command.gapMs < MIN_GAP_MS ? faults.tooSoon : "accept";
    if (pace === "ignore" || lists(faults.ignore, command)) return null;
    if (pace === "refuse" || lists(faults.refuse, command))
      return { reply: "F" };
    if (
      !panel.running &&
      !concernsPower(command) &&
      faults.inStandby !== "refuse"
    ) {
      this.#hung = faults.inStandby === "hang";
      return null;
    }
    return interpret(panel, command);
  }

  #reply({ faults, running }, command, text, delayMs) {
    this.#inFlight += 1;
    for (const packet of replyPackets(
      text,
      running ? "INFO1" : "INFO0",
      faults,
    )) {
      this.#sendPacket(packet.text, delayMs + packet.afterMs, () => {
        if (!packet.completes) return;
        this.#inFlight -= 1;
        Object.assign(command, { reply: text, repliedAt: Date.now() });
      });
    }
    this.#replies += 1;
    if (faults.closeAfter && this.#replies >= faults.closeAfter) this.hangUp();
  }

  #sendPacket(text, delayMs, onSent) {
    const packet = { text, dueAt: performance.now() + delayMs };
    this.#unsent.add(packet);
    this.#outbox.add(delayMs, () => {
      this.#unsent.delete(packet);
      onSent?.();
      this.#write(text);
    });
  }

  #send(text, delayMs = 0) {
    if (text) this.#outbox.add(delayMs, () => this.#write(text));
  }

  #write(text) {
    if (text && !this.#panel.faults.silent && !this.#hung) {
      this.#wire.write(Buffer.from(text, "latin1"));
    }
  }
}
