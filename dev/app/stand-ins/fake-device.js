import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { createStore } from "zustand";

/** The state of the simulated phone. A null `position` is a GPS without a fix. */
export const deviceStore = createStore(() => ({
  locationAccess: "precise",
  position: SERVICE_AREA.center,
  isPushAllowed: true,
  openedLinks: []
}));

const readAccess = async () => deviceStore.getState().locationAccess;

export const fakeLocation = {
  getAccess: readAccess,
  requestAccess: readAccess,
  async getPosition() {
    const { position } = deviceStore.getState();
    if (!position) throw new Error("the simulated device has no position");
    return position;
  },
  watchPosition(onPosition, onFixLost) {
    const reportPosition = ({ position }) => (position ? onPosition(position) : onFixLost());
    // Asynchronous, like the phone's first fix.
    queueMicrotask(() => reportPosition(deviceStore.getState()));
    return deviceStore.subscribe(reportPosition);
  },
  // A browser has no background location.
  async startBackgroundUpdates() {},
  async stopBackgroundUpdates() {}
};

async function recordLink(link) {
  console.info(`A phone would open: ${link}`);
  deviceStore.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, link] }));
}

export const fakeLinking = {
  openUrl: recordLink,
  openSettings: () => recordLink("settings:app"),
  openLocationSettings: () => recordLink("settings:location"),
  shareText: (text) => recordLink(`share:${text}`)
};
