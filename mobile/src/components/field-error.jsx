import { Text } from "@/components/text";
import { useAnnouncement } from "@/components/use-announcement";

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
