import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false },
    // An action fails at once when offline. It must not run later, when the user has moved on.
    mutations: { networkMode: "always" }
  }
});
