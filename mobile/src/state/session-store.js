import { createPersistedStore } from "@/state/persisted-store";

/** `isProfileMissing` is true only after the server has said that no profile exists. */
export const useSessionStore = createPersistedStore("session", {
  userId: null,
  profile: null,
  isProfileMissing: false
});

/** Returns "signedOut", "loading", "onboarding", or the user's role. */
export function useSessionStage() {
  return useSessionStore(({ userId, profile, isProfileMissing }) => {
    if (!userId) return "signedOut";
    if (profile) return profile.role;
    return isProfileMissing ? "onboarding" : "loading";
  });
}

export const useProfile = () => useSessionStore((state) => state.profile);
export const getProfile = () => useSessionStore.getState().profile;
