import { createPersistedStore } from "@/state/persisted-store";

/** `token` is stored so that sign-out can unregister it after the permission was withdrawn. */
export const usePushStore = createPersistedStore("push", { status: null, token: null });
