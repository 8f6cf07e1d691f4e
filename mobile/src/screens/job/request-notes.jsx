import { IconText } from "@/components/icon-text";
import { formatDateTime } from "@/i18n/format-time";

/** The scheduled time and the note of a draft, open request or job, where it has them. */
export function RequestNotes({ request }) {
  return (
    <>
      {request.scheduledAt ? (
        <IconText
          icon="calendar-clock"
          color="lavender"
          text={formatDateTime(request.scheduledAt)}
        />
      ) : null}
      {request.note ? <IconText icon="message-square-text" text={request.note} /> : null}
    </>
  );
}
