import { toNestErrors } from "@hookform/resolvers";
import { useForm } from "react-hook-form";

// Metro takes the package's ready-made resolvers as CommonJS, which bundles react-hook-form twice.
function createResolver(schema) {
  return (values, _context, options) => {
    const { data, error } = schema.safeParse(values);
    if (!error) return { values: data, errors: {} };
    const fieldErrors = error.issues.map(({ path, code, message }) => [
      path.join("."),
      { type: code, message }
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(fieldErrors), options) };
  };
}

/** Returns a form whose submit handler receives the output of the zod `schema`. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: createResolver(schema), defaultValues });
}
