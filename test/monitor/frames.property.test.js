import fc from "fast-check";

import {
  keyCommand,
  messageCommand,
  queryCommand,
  restartCommand,
  setCommand,
} from "@/src/monitor/protocol/commands";
import { FACTS } from "@/src/monitor/protocol/facts";
import { PARAMS, READABLE_KEYS } from "@/constants/params";
import { decodeReply } from "@/src/monitor/protocol/replies";
import ReplyReader from "@/src/monitor/protocol/ReplyReader";

import { seeded } from "./properties";

const oneOf = (list) => fc.constantFrom(...list);

// Among these are characters that Unicode normalises into a tilde or a line break.
const TRICKY = [
  "\r",
  "\n",
  "\0",
  "~",
  "～",
  "˜",
  "\u0085",
  "\u2028",
  "ÿ",
  "~00112 1",
];
const text = fc.string({
  unit: fc.oneof(
    oneOf(TRICKY),
    fc.string({ unit: "binary", maxLength: 3 }),
    fc.string({ maxLength: 8 }),
  ),
});

test("no text can end its frame or start another", () => {
  fc.assert(
    fc.property(text, (typed) => {
      expect(messageCommand(0, typed).line).toMatch(/^~00210 [ -}]{0,30}$/);
    }),
    seeded(1000),
  );
});

test("nothing that can be typed makes a factory reset", () => {
  const deviceId = fc.oneof(
    fc.integer({ min: -2, max: 120 }),
    oneOf(["001", "0011", "00112 1\r~00", "00\n"]),
    text,
  );
  const builder = fc.oneof(
    oneOf(Object.values(PARAMS)).chain(({ key, options = [true, false] }) =>
      fc
        .oneof(oneOf(options), fc.double(), text)
        .map((value) => (id) => setCommand(id, key, value)),
    ),
    oneOf([...READABLE_KEYS, ...Object.keys(FACTS)]).map(
      (key) => (id) => queryCommand(id, key),
    ),
    text.map((typed) => (id) => messageCommand(id, typed)),
    oneOf([restartCommand, (id) => keyCommand(id, "ok")]),
  );
  fc.assert(
    fc.property(deviceId, builder, (id, build) => {
      let line;
      try {
        ({ line } = build(id));
      } catch (error) {
        expect(error).toBeInstanceOf(RangeError);
        return;
      }
      expect(line).toMatch(/^~\d\d(?!112 )\d{2,3} [ -}]*$/);
    }),
    seeded(2000),
  );
});

function decode(stream, cuts = []) {
  const reader = new ReplyReader();
  reader.echo = "~00210 P";
  const bytes = Buffer.from(stream, "latin1");
  const starts = [0, ...cuts.map((cut) => cut % (bytes.length + 1))].sort(
    (a, b) => a - b,
  );
  const messages = starts.flatMap((start, index) =>
    reader.push(bytes.subarray(start, starts[index + 1])),
  );
  return [...messages, ...reader.flush()];
}

const cuts = fc.array(fc.nat(500), { maxLength: 40 });

test("replies and notices are found among the rest, however the bytes are split", () => {
  const reply = fc
    .tuple(
      oneOf(["", "Optoma_PJ> ", "\xff\xfb\x01", "\xff\xfa\x18P\r\xff\xf0"]),
      fc.oneof(
        oneOf(["P", "F", "Ok1", "OK+01", "OK02:00:5E:10:00:2F"]),
        fc.nat(100).map((number) => `OK${number}`),
      ),
    )
    .map(([before, said]) => [before + said, { reply: said.toUpperCase() }]);
  const other = oneOf([
    ["INFO1", { notice: "INFO1" }],
    ["~00210 P"],
    ["~00124 1"],
    ["Flat Panel F"],
  ]);
  fc.assert(
    fc.property(
      fc.array(fc.oneof(reply, other)),
      oneOf(["\r", "\r\n", "\r\0"]),
      cuts,
      (lines, ending, at) => {
        const stream = lines.map(([said]) => said).join(ending);
        expect(decode(stream, at).filter(({ noise }) => !noise)).toEqual(
          lines.flatMap(([, message]) => message ?? []),
        );
      },
    ),
    seeded(500),
  );
});

test("any bytes at all decode the same, however they are split", () => {
  const unit = fc.oneof(
    oneOf([..."\xff\xfa\xf0\xfb\r\n\0PF~>7", "OK", "INFO"]),
    fc.nat(255).map((byte) => String.fromCharCode(byte)),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 60, size: "max" }),
      cuts,
      (stream, at) => {
        expect(decode(stream, at)).toEqual(decode(stream));
      },
    ),
    seeded(500),
  );
});

test("any bytes at all give replies that decode to a table's value or a named problem", () => {
  // prettier-ignore
  const PIECES = ["OK", "Ok", "P", "F", "INFO", "1", "35", "\r", "\n", "\0", "> ", "~00", "\xff\xfa", "\xff\xf0", "\xff"];
  const piece = fc.oneof(oneOf(PIECES), fc.string({ unit: "binary-ascii" }));
  // The link drops a monitor that sends more than this for one command.
  const packet = fc
    .tuple(piece, fc.oneof(fc.constant(1), fc.nat(2000)))
    .map(([each, count]) => each.repeat(count).slice(0, 8192));
  fc.assert(
    fc.property(fc.array(packet), (packets) => {
      const reader = new ReplyReader();
      const messages = packets
        .flatMap((each) => reader.push(Buffer.from(each, "latin1")))
        .concat(reader.flush());
      for (const { reply } of messages.filter((message) => message.reply)) {
        const { value, problem } = decodeReply(queryCommand(0, "mute"), reply);
        expect([true, false, "refused", "unreadable"]).toContain(
          problem ?? value,
        );
      }
    }),
    seeded(300),
  );
});
