export type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const fieldOf = (value: unknown, name: string) =>
  hasFields(value) ? value[name] : undefined;

/** The same for values with the same fields, in the same order. */
export const shapeOf = (value: Fields) =>
  JSON.stringify(value, (_, field: unknown) => (hasFields(field) ? field : 0));

/**
 * What values of one shape have in common. `[]` is a gap, where they differ. A list always gets a
 * gap, so that an empty one is not taken for one.
 */
export function patternOf(values: unknown[]): Fields {
  const names = hasFields(values[0]) ? Object.keys(values[0]) : [];
  const common = (fields: unknown[]) => {
    const [first] = fields;
    if (hasFields(first)) return patternOf(fields);
    return !Array.isArray(first) && fields.every((field) => field === first) ? first : [];
  };
  return Object.fromEntries(
    names.map((name) => [name, common(values.map((value) => fieldOf(value, name)))]),
  );
}

/** What this value has in the pattern's gaps. */
export function rowOf(pattern: unknown, value: unknown): unknown[] {
  if (Array.isArray(pattern)) return [value];
  if (!hasFields(pattern)) return [];
  return Object.keys(pattern).flatMap((name) => rowOf(pattern[name], fieldOf(value, name)));
}

const gapsIn = (holder: Fields): { holder: Fields; name: string }[] =>
  Object.entries(holder).flatMap(([name, field]) => {
    if (Array.isArray(field)) return { holder, name };
    return hasFields(field) ? gapsIn(field) : [];
  });

/**
 * Turns rows back into values, and throws on one that does not fit. Each is written into the same
 * object, since the schema that checks it makes a copy anyway.
 */
export function fillerOf(pattern: Fields) {
  const value: Fields = JSON.parse(JSON.stringify(pattern));
  const gaps = gapsIn(value);
  return (row: unknown) => {
    if (!Array.isArray(row) || row.length !== gaps.length) throw new Error('The row does not fit');
    gaps.forEach(({ holder, name }, index) => (holder[name] = row[index]));
    return value;
  };
}
