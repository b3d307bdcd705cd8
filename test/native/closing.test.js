import { phone } from "./doubles/phone";
import { settle, startPanel, until } from "./helpers";
import { outcome, phoneLink } from "./phoneLink";

async function connected(onLine) {
  const panel = await startPanel({ onLine });
  const link = phoneLink();
  const closes = [];
  link.on("close", ({ code }) => closes.push(code));
  await link.connect("127.0.0.1", panel.port, 3000);
  await until(() => panel.sockets.length === 1);
  return { panel, link, closes, peer: panel.sockets[0] };
}

test("a command and its reply cross the native bridge byte for byte", async () => {
  const { link, peer } = await connected((_line, socket) =>
    // A Telnet option first: its 0xFF would not survive being read as UTF-8.
    socket.write(Buffer.from("fffb01500d", "hex")),
  );
  const received = [];
  peer.on("data", (bytes) => received.push(bytes));
  expect(await link.send("~0000 1")).toBe("P");
  expect(Buffer.concat(received).toString("hex")).toBe("7e3030303020310d");
});

test("a command queued behind a Power Off that closes the socket is never written", async () => {
  const { link, panel } = await connected((_line, socket) => socket.end());
  expect(await outcome(link.send("~0000 0"))).toBe("dropped");
  expect(await outcome(link.send("~0081 35"))).toBe("dropped");
  expect(panel.lines).toEqual(["~0000 0"]);
});

test("nor is a command sent from the close listener itself", async () => {
  const { link, peer } = await connected();
  const sending = new Promise((resolve) =>
    link.on("close", () => resolve(link.send("~0081 35"))),
  );
  peer.end();
  expect(await outcome(sending)).toBe("dropped");
});

test.each(["end", "resetAndDestroy"])(
  "the peer's %s is reported once, and frees the socket",
  async (how) => {
    const { link, peer, closes } = await connected();
    peer[how]();
    await until(() => phone.tcp.clients.size === 0);
    await Promise.all([link.close(), link.close()]);
    expect(closes).toEqual(["dropped"]);
  },
);

test("a reset that gives no event is found by the next command", async () => {
  phone.tcp.silentResets = true;
  const { link, peer, closes } = await connected();
  const [client] = phone.tcp.clients.values();
  peer.resetAndDestroy();
  await until(() => client.socket.destroyed);
  expect(closes).toEqual([]);
  expect(await outcome(link.send("~00124 1"))).toBe("dropped");
});

test("1.5 s of silence ends the link and frees the socket", async () => {
  const { link, panel, closes } = await connected();
  const sending = outcome(link.send("~00124 1"));
  await until(() => panel.lines.length === 1);
  jest.advanceTimersByTime(1499);
  expect(closes).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(await sending).toBe("silent");
  await settle();
  expect(phone.tcp.clients.size).toBe(0);
});

describe("close", () => {
  async function expectToWaitForJava(link, release) {
    const closed = jest.fn();
    link.close().then(closed);
    await settle();
    expect(closed).not.toHaveBeenCalled();
    release();
    await settle();
    expect(closed).toHaveBeenCalled();
  }

  test("reaches Java in the same call, since timers stop in the background", async () => {
    const { link, closes } = await connected();
    const [client] = phone.tcp.clients.values();
    const closing = link.close();
    expect(client.forgotten).toBe(true);
    await closing;
    expect(closes).toEqual([]);
  });

  test("resolves only when Java has closed the socket", async () => {
    const { link } = await connected();
    await expectToWaitForJava(link, phone.tcp.closing.hold());
  });

  test("waits for Java after the peer's close too", async () => {
    const { link, peer, closes } = await connected();
    const release = phone.tcp.closing.hold();
    peer.end();
    await until(() => closes.length === 1);
    await expectToWaitForJava(link, release);
  });
});

test("a reply with no line ending counts when the close follows it", async () => {
  const { link } = await connected((_line, socket) => socket.end("P"));
  expect(await link.send("~0000 0")).toBe("P");
});
