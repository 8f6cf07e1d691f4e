import { router } from "expo-router";

/** Goes back, or home when a link opened this screen first. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Opens `path`. If it is lower in the stack, returns to it instead of adding a second copy. */
export function navigateWithoutDuplicate(path) {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
