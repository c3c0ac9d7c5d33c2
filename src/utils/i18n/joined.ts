/** A phrase of the parts that are there. */
export const joined = (parts: (string | false | null | undefined)[], by = ', ') =>
  parts.filter(Boolean).join(by);
