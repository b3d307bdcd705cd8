import { useDeferredValue } from "react";

/** Draws its children just after what surrounds them, so that a slow phone answers a tap at once. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) && children;
}
