import jsQR from "jsqr";

const SCALE = 4;

/** Paints the code's path, which is moves and horizontal strokes, and scans it. */
function scan(svg) {
  const side = SCALE * /viewBox="0 0 (\d+)/.exec(svg)[1];
  const pixels = new Uint32Array(side * side).fill(0xffffffff);
  const path = /stroke="[^"]+" d="([^"]+)"/.exec(svg)[1];
  let [x, y] = [0, 0];
  for (const [, command, across, down] of path.matchAll(
    /([Mmh])(\d+) ?(\d*)/g,
  )) {
    if (command === "M") [x, y] = [0, down * SCALE];
    const end = x + across * SCALE;
    for (let row = y; command === "h" && row < y + SCALE; row++) {
      pixels.fill(0, row * side + x, row * side + end);
    }
    x = end;
  }
  return jsQR(new Uint8ClampedArray(pixels.buffer), side, side)?.data;
}

/** What the QR codes on a page of room cards say. */
export const scanCards = (html) => html.match(/<svg.*?<\/svg>/g).map(scan);
