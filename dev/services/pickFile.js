/** The file that the user picks in the browser's dialog, or null. `attributes` are a file input's. */
export function pickFile(attributes) {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    hidden: true,
    ...attributes,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}
