import { expect } from '@playwright/test';
import type { Person } from './person';

export type Visit = (name: string) => Promise<void>;

/** Called on each screen and state of a tour, once it shows this text. */
export type Look = (name: string, showing: string) => Promise<void>;

export const lookingWith =
  (person: Person, visit: Visit): Look =>
  async (name, showing) => {
    await expect(person.text(showing)).toBeVisible({ timeout: 60_000 });
    await visit(name);
  };
