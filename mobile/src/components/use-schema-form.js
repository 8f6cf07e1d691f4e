import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

/** Returns a form whose submit handler receives the output of the zod `schema`. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}
