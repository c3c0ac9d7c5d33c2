import { useState } from 'react';

/**
 * Keeps a form quiet until its first refused save. From then on errors follow the typing, and each
 * refused save scrolls to the first field at fault.
 */
export function useProblems<Name extends string>(errors: Record<Name, string | undefined>) {
  const [refusal, setRefusal] = useState<{ count: number; first?: Name }>({ count: 0 });
  return {
    show() {
      const first = (Object.keys(errors) as Name[]).find((name) => errors[name]);
      setRefusal({ count: refusal.count + 1, first });
    },
    of: (name: Name) => ({
      error: refusal.count > 0 ? errors[name] : undefined,
      attention: refusal.first === name && Boolean(errors[name]) && refusal.count,
    }),
  };
}
