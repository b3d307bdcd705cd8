import { use } from "react";

import PaletteContext from "@/src/context/PaletteContext";

export default function usePalette() {
  return use(PaletteContext);
}
