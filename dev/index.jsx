import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import App from "@/src/App";

import { services } from "./services";

function Preview() {
  return <App services={services} />;
}

registerRootComponent(Preview);
