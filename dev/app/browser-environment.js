import "./browser.css";

import { browserLocalPersistence } from "firebase/auth";

import { pickPhoto } from "@/adapters/photo-picker";

import { signInAs } from "../emulator-connection";
import { createEmulatorAdapters } from "./emulator-adapters";
import { BrowserDateTimePicker } from "./stand-ins/browser-date-time-picker";
import { browserNetwork } from "./stand-ins/browser-network";
import { deviceStore, fakeLinking, fakeLocation } from "./stand-ins/fake-device";
import { LeafletMapView } from "./stand-ins/map/leaflet-map-view";

export function createEnvironment() {
  const host = window.location.hostname;
  const adapters = {
    ...createEmulatorAdapters(host, browserLocalPersistence),
    MapView: LeafletMapView,
    DateTimePicker: BrowserDateTimePicker,
    location: fakeLocation,
    linking: fakeLinking,
    network: browserNetwork,
    pickPhoto
  };

  // End-to-end tests set `testDevice` before the page loads, and then control `window.shayyal`.
  deviceStore.setState({ ...window.testDevice });
  window.shayyal = {
    adapters,
    deviceStore,
    signInAs: (userId) => signInAs(adapters.firebase.auth, userId)
  };
  return { adapters, host, hasToolbar: !window.testDevice };
}
