import { registerRootComponent } from "expo";
import { Platform, View } from "react-native";

import { App } from "@/app";

import { DevToolbar } from "./dev-toolbar";

// Required at run time, so that the browser never evaluates the phone's native modules.
const { createEnvironment } =
  Platform.OS === "web" ? require("./browser-environment") : require("./phone-environment");
const { adapters, host, hasToolbar } = createEnvironment();

function DevApp() {
  return (
    <View style={{ flex: 1 }}>
      <View style={{ flex: 1 }}>
        <App adapters={adapters} />
      </View>
      {hasToolbar ? <DevToolbar adapters={adapters} host={host} /> : null}
    </View>
  );
}

registerRootComponent(DevApp);
