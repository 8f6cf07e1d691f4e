import { Pressable } from "react-native";

/** The base of every control: a role, a minimum touch target and a pressed state. */
export function Touchable({ className = "", ...pressableProps }) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
