import { Banner } from "@/components/banner";
import { formatError } from "@/i18n/format-error";

/** Shows why an action failed. Renders nothing without an `error`. */
export function ErrorBanner({ error, action }) {
  if (!error) return null;
  return <Banner tone="danger" icon="circle-alert" message={formatError(error)} action={action} />;
}
