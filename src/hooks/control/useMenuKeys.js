import { pressKey } from "@/src/store/sessionStore";

export default function useMenuKeys() {
  return { press: pressKey };
}
