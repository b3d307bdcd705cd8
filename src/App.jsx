import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { PALETTES } from "@/constants/palettes";
import ErrorBoundary from "@/src/components/features/faults/ErrorBoundary";
import Toasts from "@/src/components/features/notices/Toasts";
import Backdrop from "@/src/components/layout/Backdrop";
import TapShield from "@/src/components/ui/TapShield";
import PaletteContext from "@/src/context/PaletteContext";
import useStartup from "@/src/hooks/app/useStartup";
import Navigator from "@/src/Navigator";
import { useSavedStore } from "@/src/store/savedStore";
import { noteTouch } from "@/src/store/sessionStore";

// Sees every touch go by, and takes none.
function watchTouch() {
  noteTouch();
  return false;
}

/** The whole app. Its entry point hands in the `services` that docs/architecture.md lists. */
export default function App({ services }) {
  const ready = useStartup(services);
  const appearance = useSavedStore((saved) => saved.prefs.appearance);
  const systemScheme = useColorScheme();
  const palette =
    PALETTES[appearance] ?? PALETTES[systemScheme] ?? PALETTES.dark;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <Backdrop onStartShouldSetResponderCapture={watchTouch}>
              <ErrorBoundary>{ready && <Navigator />}</ErrorBoundary>
            </Backdrop>
            <Toasts />
            <TapShield />
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
