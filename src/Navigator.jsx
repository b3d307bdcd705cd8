import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useState } from "react";

import MonitorList from "@/src/components/features/list/MonitorList";
import Interruptions from "@/src/components/features/notices/Interruptions";
import Panes from "@/src/components/layout/Panes";
import { shieldOpening } from "@/src/components/ui/TapShield";
import AddScreen from "@/src/screens/AddScreen";
import AdvancedScreen from "@/src/screens/AdvancedScreen";
import ControlScreen from "@/src/screens/ControlScreen";
import DetailsScreen from "@/src/screens/DetailsScreen";
import EditorScreen from "@/src/screens/EditorScreen";
import ImportScreen from "@/src/screens/ImportScreen";
import InputsScreen from "@/src/screens/InputsScreen";
import MessageScreen from "@/src/screens/MessageScreen";
import MonitorsScreen from "@/src/screens/MonitorsScreen";
import MoveScreen from "@/src/screens/MoveScreen";
import PresetScreen from "@/src/screens/PresetScreen";
import ResultsScreen from "@/src/screens/ResultsScreen";
import SettingsScreen from "@/src/screens/SettingsScreen";
import WakeAddressScreen from "@/src/screens/WakeAddressScreen";
import WakeSettingsScreen from "@/src/screens/WakeSettingsScreen";
import { setResultsOpen, useListStore } from "@/src/store/listStore";
import { useSessionStore } from "@/src/store/sessionStore";

const SCREENS = {
  Monitors: MonitorsScreen,
  Control: ControlScreen,
  Advanced: AdvancedScreen,
  Add: AddScreen,
  Editor: EditorScreen,
  Inputs: InputsScreen,
  Details: DetailsScreen,
  Preset: PresetScreen,
  Import: ImportScreen,
  Message: MessageScreen,
  Move: MoveScreen,
  WakeAddress: WakeAddressScreen,
  Results: ResultsScreen,
  Settings: SettingsScreen,
  WakeSettings: WakeSettingsScreen,
};

// The screens are transparent over one gradient, so two of them must never show at once.
const OPTIONS = {
  headerShown: false,
  animation: "none",
  cardStyle: { flex: 1 },
};
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: "transparent" },
};

// From the list beside it, an open form can be asked for again with another monitor.
const subjectOf = ({ params }) => params?.id;

const Stack = createStackNavigator();

// When Android recreates the activity, the stores live on and the navigator starts afresh.
const noteResults = ({ routes }) =>
  setResultsOpen(routes.some(({ name }) => name === "Results"));

function firstScreens() {
  const names = [
    "Monitors",
    useSessionStore.getState().monitor && "Control",
    useListStore.getState().resultsOpen && "Results",
  ];
  return { routes: names.filter(Boolean).map((name) => ({ name })) };
}

export default function Navigator() {
  const [initialState] = useState(firstScreens);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => {
        shieldOpening();
        noteResults(state);
      }}
      onReady={() => setReady(true)}
    >
      <Panes side={<MonitorList beside />}>
        <Stack.Navigator screenOptions={OPTIONS}>
          {Object.entries(SCREENS).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              getId={subjectOf}
            />
          ))}
        </Stack.Navigator>
      </Panes>
      {ready && <Interruptions />}
    </NavigationContainer>
  );
}
