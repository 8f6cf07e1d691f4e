import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills the window above the keyboard. Android is edge-to-edge, so neither platform resizes it. */
export function KeyboardArea({ children }) {
  // The keyboard covers the bottom inset, which the content already pads for.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      pointerEvents="box-none"
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
