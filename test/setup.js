// @exodus/bytes trusts TextDecoder with every encoding wherever it finds Node's
// Buffer. Expo's knows only UTF-8, so the library loads as on a phone: with no Buffer.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  delete globalThis.Buffer;
  try {
    return jest.requireActual("@exodus/bytes/encoding-lite.js");
  } finally {
    globalThis.Buffer = Buffer;
  }
});
