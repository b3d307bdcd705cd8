import { test } from "./index.mjs";
import { SIZES } from "./samples.mjs";

export const SMALL_PHONE = { width: 360, height: 640 };

/** Declares the same tests for a small phone and for a tablet. */
export function onPhoneAndTablet(declare) {
  for (const viewport of [SMALL_PHONE, SIZES.tablet])
    test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
      test.use({ viewport });
      declare();
    });
}

export async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}
