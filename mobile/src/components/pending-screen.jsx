import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";

/** A page whose one document has not arrived. */
export function PendingScreen({ title, error, onRetry }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <PendingState error={error} onRetry={onRetry} />
    </Screen>
  );
}
