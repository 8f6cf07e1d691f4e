import { useMutation } from "@tanstack/react-query";

import { callFunction } from "@/api/requests";
import { useLanguage } from "@/i18n/use-language";

/** Returns the mutation that emails a sign-in code to its `email` argument. */
export function useCodeRequest(onSent) {
  const { language } = useLanguage();
  return useMutation({
    mutationFn: (email) => callFunction("requestCode", { email, language }),
    onSuccess: (_result, email) => onSent(email)
  });
}
