// A form's values are compared field by field, and a list is one value whose order does not matter.
const canonical = (value: unknown): string =>
  JSON.stringify((Array.isArray(value) ? [...value].sort() : value) ?? null);

/** The fields of `values` that differ from `base`. */
export const changesFrom = <Values extends object>(base: Values, values: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => canonical(value) !== canonical(base[field as keyof Values]),
    ),
  ) as Partial<Values>;

export const differs = <Values extends object>(base: Values, values: Values): boolean =>
  Object.keys(changesFrom(base, values)).length > 0;
