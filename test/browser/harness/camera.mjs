// A card at 96 dpi, which the photo shows three times as large.
const FRAME = { width: 500, height: 666 };
const SHEET_WIDTH = 703;

/**
 * A JPEG of a printed page as a hand-held phone would take it: `tilt` and `turn` in degrees,
 * `blur` in pixels of the page, and a shadow across it. At a `zoom` of 1 the first card is in
 * the middle and fills most of the width.
 */
export async function photograph(
  browser,
  html,
  { tilt = 0, turn = 0, blur = 0, zoom = 1 } = {},
) {
  const page = await browser.newPage({ viewport: FRAME, deviceScaleFactor: 3 });
  await page.setContent(html);
  await page.addStyleTag({
    content: `
      html { background: #776a58; overflow: hidden; }
      html::after {
        content: ""; position: fixed; inset: 0;
        background: linear-gradient(115deg, #0000, #1a100088);
      }
      body {
        position: fixed; left: 74px; top: 178px; width: ${SHEET_WIDTH}px;
        transform-origin: 176px 155px;
        transform: perspective(700px) rotate3d(1, 2, 0, ${tilt}deg) rotate(${turn}deg) scale(${zoom});
        filter: blur(${blur}px) contrast(0.75);
      }`,
  });
  const jpeg = await page.screenshot({ type: "jpeg", quality: 70 });
  await page.close();
  return jpeg;
}
