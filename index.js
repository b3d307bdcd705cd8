// First, because Hermes has no crypto.getRandomValues and monitor ids need it.
import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { BackHandler } from "react-native";
import tcp from "react-native-tcp-socket";
import udp from "react-native-udp";

import App from "@/src/App";
import { files } from "@/src/device/files";
import { links } from "@/src/device/links";
import { createNetwork } from "@/src/device/network";
import { createPhotos } from "@/src/device/photos";
import { printer } from "@/src/device/printer";
import { sharing } from "@/src/device/sharing";

const services = {
  tcp,
  udp,
  network: createNetwork(),
  storage: AsyncStorage,
  files,
  photos: createPhotos(),
  sharing,
  printer,
  links,
  backButton: BackHandler,
};

function Boardwand() {
  return <App services={services} />;
}

registerRootComponent(Boardwand);
