import { HOUR_MS, MAX_SCHEDULE_AHEAD_MS } from "@shayyal/backend/domain/limits";
import { getScheduleError } from "@shayyal/backend/domain/schedule";
import { startOfHour } from "date-fns/startOfHour";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/registry";
import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { FieldError } from "@/components/field-error";
import { ModalSheet } from "@/components/modal-sheet";
import { formatReason } from "@/i18n/format-error";
import { formatDateTime } from "@/i18n/format-time";
import { getServerTimeMs, useClockValue } from "@/state/server-clock";

function ScheduleSheet({ scheduledAt, onSelect, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = getAdapters();
  const [openedAtMs] = useState(getServerTimeMs);
  const [date, setDate] = useState(
    () => new Date(scheduledAt ?? startOfHour(openedAtMs + 2 * HOUR_MS))
  );
  const errorReason = useClockValue((nowMs) => getScheduleError(date.getTime(), nowMs));

  return (
    <ModalSheet
      title={t("schedule.title")}
      body={t("schedule.body")}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("schedule.set")}
            isDisabled={errorReason !== null}
            onPress={() => onSelect(date.getTime())}
          />
          <Button
            variant="link"
            isSmall
            label={t("schedule.asSoonAsPossible")}
            onPress={() => onSelect(null)}
          />
        </>
      }
    >
      <DateTimePicker
        value={date}
        minimumDate={new Date(openedAtMs)}
        maximumDate={new Date(openedAtMs + MAX_SCHEDULE_AHEAD_MS)}
        onChange={setDate}
      />
      <FieldError message={errorReason && formatReason(errorReason)} />
    </ModalSheet>
  );
}

/** `scheduledAt` is a time in milliseconds, or null for "now". */
export function ScheduleChip({ scheduledAt, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTime(timeMs) {
    onChange(timeMs);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon={scheduledAt ? "calendar-clock" : "clock"}
        label={scheduledAt ? formatDateTime(scheduledAt) : t("schedule.now")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ScheduleSheet
          scheduledAt={scheduledAt}
          onSelect={selectTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
