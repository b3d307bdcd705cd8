import { File, Paths } from "expo-file-system";

import { camera } from "./doubles/camera";

import { createPhotos } from "@/src/device/photos";
import { readCard } from "@/src/utils/scanning/readCard";

function choose(picture) {
  const choosing = createPhotos().choose();
  camera.give(picture);
  return choosing;
}

test.each([
  [4000, 200, [1000, 1600]],
  [200, 4000, [50, 80]],
  [1200, 60, [1000, 1200]],
  [300, 60, [300]],
])(
  "a blank photo of %i × %i is searched at widths %j",
  async (width, height, widths) => {
    const data = new Uint8Array(width * height * 4);
    const photo = await choose({ width, height, data });
    const jpeg = jest.spyOn(photo, "jpeg");
    await expect(readCard(photo)).rejects.toMatchObject({ code: "noCode" });
    expect(jpeg.mock.calls.flat()).toEqual(widths);
  },
);

test("a file that is no image is refused, and stays where it is", async () => {
  const file = new File(Paths.document, "report.pdf");
  file.create({ overwrite: true });
  await expect(choose({ type: null, uri: file.uri })).rejects.toMatchObject({
    code: "badPicture",
  });
  expect(file.exists).toBe(true);
});

test("a picker that never answered is a failure next time, not the user's cancel", async () => {
  const photos = createPhotos();
  photos.choose();
  await expect(photos.take()).rejects.toMatchObject({ code: "notOpened" });
});
