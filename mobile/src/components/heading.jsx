import { Text } from "@/components/text";
import { usePageInsets } from "@/design/use-page-insets";

/** The main heading of a screen or sheet, one size smaller on narrow phones. */
export function Heading(textProps) {
  const { isCompact } = usePageInsets();
  return <Text role="heading" variant={isCompact ? "heading" : "title"} {...textProps} />;
}
