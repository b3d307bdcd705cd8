import { Panel } from "@/dev/simulator/Panel.mjs";

/** A client of a panel with no socket between them, for use under fake timers. */
export function terminal(options) {
  const panel = options instanceof Panel ? options : new Panel(options);
  const packets = [];
  const wire = {
    write: (bytes) => packets.push(bytes.toString("latin1")),
    close: jest.fn(),
  };
  const client = panel.accept(wire);

  /** The packets that arrive within `ms`. */
  function wait(ms = 0) {
    jest.advanceTimersByTime(ms);
    return packets.splice(0);
  }

  function send(line, ms) {
    client.receive(`${line}\r`);
    return wait(ms);
  }

  return {
    panel,
    client,
    wire,
    wait,
    send,
    ask: (line) => send(line).join(""),
  };
}
