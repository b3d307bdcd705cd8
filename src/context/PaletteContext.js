import { createContext } from "react";

import { PALETTES } from "@/constants/palettes";

export default createContext(PALETTES.dark);
