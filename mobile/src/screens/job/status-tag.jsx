import { useTranslation } from "react-i18next";

import { Tag } from "@/components/tag";

const TONES_BY_STATUS = {
  scheduled: "lavender",
  searching: "warning",
  completed: "success",
  cancelled: "danger",
  expired: "secondary"
};

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`status.${status}`)} tone={TONES_BY_STATUS[status] ?? "cyan"} />;
}
