import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { LOOPBACK_HOST, PORTS } from "../../dev/emulator-config";

const EMULATOR_NAMES = ["auth", "firestore", "functions"];
const SOCKET_CLOSE_DELAY_MS = 20;

/** While Jest compiles a module, `fetch` cannot see an idle socket expire, and would reuse it. */
function disableKeepAlive(response) {
  const text = response.toString("latin1").replace(/connection: keep-alive/i, "Connection: close");
  return Buffer.from(text, "latin1");
}

/**
 * Starts the phone's connection to the emulators, as TCP proxies on `ports` that a test can cut.
 * The result is also the app's `network` adapter.
 */
export async function startNetworkProxy() {
  const sockets = new Set();
  const listeners = new Set();
  let isOffline = false;
  let unansweredText = null;
  let isDroppingResponses = false;
  let receivedByteCount = 0;

  function handleConnection(socket, port) {
    if (isOffline) {
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect({ host: LOOPBACK_HOST, port, noDelay: true });
    sockets.add(socket);
    socket.on("error", () => socket.destroy()).pipe(upstream);
    socket.on("close", () => {
      sockets.delete(socket);
      upstream.destroy();
    });
    socket.on("data", (chunk) => {
      if (unansweredText && chunk.includes(unansweredText)) isDroppingResponses = true;
    });
    upstream.on("error", () => socket.destroy()).on("close", () => socket.end());
    upstream.on("data", (chunk) => {
      receivedByteCount += chunk.length;
      if (!isDroppingResponses) socket.write(disableKeepAlive(chunk));
    });
  }

  const servers = EMULATOR_NAMES.map((name) =>
    createServer({ noDelay: true }, (socket) => handleConnection(socket, PORTS[name]))
  );
  await Promise.all(servers.map((server) => once(server.listen(0, LOOPBACK_HOST), "listening")));
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    ports: Object.fromEntries(
      EMULATOR_NAMES.map((name, index) => [name, servers[index].address().port])
    ),
    watchConnection(onChange) {
      listeners.add(onChange);
      onChange({ isOffline });
      return () => listeners.delete(onChange);
    },
    /** Resolves when the app has handled the change. */
    async setOffline(shouldBeOffline) {
      if (shouldBeOffline === isOffline) return;
      isOffline = shouldBeOffline;
      unansweredText = null;
      isDroppingResponses = false;
      destroySockets();
      await Promise.all([...listeners].map((onChange) => onChange({ isOffline })));
      // Lets `fetch` see its pooled sockets close, so that a later request does not reuse one.
      if (isOffline) await sleep(SOCKET_CLOSE_DELAY_MS);
    },
    /** The Firestore write that contains `text` arrives, but nothing comes back until a reconnect. */
    dropResponsesAfter(text) {
      unansweredText = encodeURIComponent(text);
    },
    getReceivedByteCount: () => receivedByteCount,
    close() {
      servers.forEach((server) => server.close());
      destroySockets();
    }
  };
}
