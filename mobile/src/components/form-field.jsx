import { useController } from "react-hook-form";

import { TextField } from "@/components/text-field";
import { formatIssue } from "@/i18n/format-error";

/** Binds a text field, or the variant given as `as`, to a react-hook-form `control`. */
export function FormField({ control, name, as: Field = TextField, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={formatIssue(fieldState.error)}
      {...fieldProps}
    />
  );
}
