import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { colors } from "@/design/tokens";
import { useSessionStage } from "@/state/session-store";

import { signInAs } from "../emulator-connection";
import { fetchRecords } from "../records";
import { TEST_LOGINS } from "../sample-accounts";

const MAIL_POLL_INTERVAL_MS = 1000;

function SignInTools({ auth, host }) {
  const [lastMail, setLastMail] = useState();

  useEffect(() => {
    const readMail = async () =>
      setLastMail((await fetchRecords("mail", {}, host).catch(() => [])).at(-1));
    const timer = setInterval(readMail, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [host]);

  return (
    <>
      {TEST_LOGINS.map(({ id, role }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Sign in as the test ${role}`}
          onPress={() => signInAs(auth, id)}
          style={styles.button}
        >
          <Text style={styles.text}>{role}</Text>
        </Pressable>
      ))}
      <Text selectable style={styles.text}>
        {lastMail ? `Code ${lastMail.code}` : ""}
      </Text>
    </>
  );
}

function LastAlert({ push }) {
  const alert = useStore(push.alertStore, (state) => state.alerts.at(-1));
  if (!alert) return <Text style={styles.text}>Push notifications show here</Text>;
  return (
    <Pressable role="button" onPress={() => push.openAlert(alert)} style={styles.button}>
      <Text numberOfLines={1} style={styles.text}>{`${alert.title}: ${alert.body}`}</Text>
    </Pressable>
  );
}

/** A strip under the app: test logins and the last emailed code, then the last push. */
export function DevToolbar({ adapters, host }) {
  const isSignedOut = useSessionStage() === "signedOut";
  return (
    <View style={styles.bar}>
      <Text style={styles.title}>DEV</Text>
      {isSignedOut ? (
        <SignInTools auth={adapters.firebase.auth} host={host} />
      ) : (
        <LastAlert push={adapters.push} />
      )}
    </View>
  );
}

const bottomInset = initialWindowMetrics?.insets.bottom ?? 0;
const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    height: 40 + bottomInset,
    paddingBottom: bottomInset,
    paddingHorizontal: 12,
    backgroundColor: "black"
  },
  title: { color: colors.warning, fontSize: 12, fontWeight: "bold" },
  button: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.raised
  },
  text: { color: colors.secondary, fontSize: 13 }
});
