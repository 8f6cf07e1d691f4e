import "@/design/global.css";

import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { queryClient } from "@/api/query-client";
import { FONT_ASSETS } from "@/design/font-assets";
import { routeContext } from "@/route-context";
import { startSync } from "@/sync/start-sync";

preventAutoHideAsync();

/** The app. It waits for fonts and local storage, never for the network. */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isSyncStarted, setIsSyncStarted] = useState(false);
  const isReady = isSyncStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startSync(adapters).then(() => setIsSyncStarted(true));
  }, [adapters]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routeContext} />
    </QueryClientProvider>
  );
}
