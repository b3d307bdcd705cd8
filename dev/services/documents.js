import { pickFile } from "./pickFile";

const DOWNLOAD_START_MS = 10_000;

/** Stands in for the document picker. */
export const files = {
  async pick() {
    const file = await pickFile();
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

/** Stands in for the share sheet: a file is downloaded, and text is copied. */
export const sharing = {
  async file({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
  text: (text) => navigator.clipboard.writeText(text),
};

/** Stands in for the print service. */
export const printer = {
  async print(html) {
    // The frame stays until the next job, as some browsers print after print() returns.
    document.getElementById("print-job")?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: "print-job",
      srcdoc: html,
    });
    // A frame with display: none prints blank in some browsers.
    frame.style.cssText =
      "position:fixed;width:0;height:0;border:0;visibility:hidden";
    await new Promise((resolve) => {
      frame.addEventListener("load", resolve);
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },
};
