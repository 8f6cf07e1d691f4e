import { DarkTheme, LocaleProvider, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { DirectionRoot } from "@/components/direction-root";
import { colors } from "@/design/tokens";
import { useLanguage } from "@/i18n/use-language";
import { useSessionStage } from "@/state/session-store";

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** The session stages that may open each route. A route that is not listed is open to all. */
const PROTECTED_ROUTES = [
  { stages: ["signedOut"], names: ["welcome", "verify-code"] },
  { stages: ["loading"], names: ["loading"] },
  { stages: ["onboarding"], names: ["onboarding"] },
  {
    stages: ["customer"],
    names: [
      "customer",
      "booking/locations",
      "booking/estimate",
      "address/search",
      "address/pin",
      "address/saved",
      "tracking/[jobId]",
      "roadside-help"
    ]
  },
  { stages: ["driver"], names: ["driver", "vehicle", "earnings", "history"] },
  {
    stages: ["agent"],
    names: ["agent", "threads/[threadId]", "dispatch/[jobId]", "reassign/[jobId]"]
  },
  { stages: ["customer", "driver"], names: ["jobs/[jobId]", "chat/[jobId]", "support"] },
  { stages: ["customer", "driver", "agent"], names: ["edit-profile"] }
];

export function RootLayout() {
  const { direction } = useLanguage();
  const stage = useSessionStage();
  return (
    <ThemeProvider value={THEME}>
      <LocaleProvider direction={direction}>
        <DirectionRoot>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="index" />
            {PROTECTED_ROUTES.map(({ stages, names }) => (
              <Stack.Protected key={names[0]} guard={stages.includes(stage)}>
                {names.map((name) => (
                  <Stack.Screen key={name} name={name} />
                ))}
              </Stack.Protected>
            ))}
          </Stack>
        </DirectionRoot>
      </LocaleProvider>
    </ThemeProvider>
  );
}
