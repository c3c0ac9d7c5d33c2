import * as z from 'zod';
import { ADDED_FIELDS } from './additions';

interface JsonSchema {
  description?: string;
  required?: string[];
  properties?: Record<string, JsonSchema>;
}

/** Marks a part of the contract that the app works without. */
export const optional = (description: string) => ({
  description: `**Optional.** ${description}`,
  'x-optional': true,
});

function markAdditions(schema: JsonSchema, added: Record<string, string>): JsonSchema {
  const properties = { ...schema.properties };
  for (const [name, buys] of Object.entries(added)) {
    const field = properties[name];
    if (!field) throw new Error(`ADDED_FIELDS names the unknown field ${name}`);
    properties[name] = {
      ...field,
      ...optional([field.description, buys].filter(Boolean).join(' ')),
    };
  }
  return { ...schema, properties, required: schema.required?.filter((name) => !(name in added)) };
}

/** Turns schemas into JSON Schema as they are on the wire, and gathers their named parts. */
export function gatherSchemas() {
  const schemas: Record<string, JsonSchema> = {};
  const relink = <T>(value: T): T =>
    JSON.parse(JSON.stringify(value).replaceAll('#/$defs/', '#/components/schemas/'));

  function describe(schema: z.ZodType): object {
    const { properties, $defs = {} } = relink(
      z.toJSONSchema(z.object({ schema }), { io: 'input' }),
    );
    for (const [name, part] of Object.entries($defs as typeof schemas)) {
      const added = ADDED_FIELDS[name];
      schemas[name] = added ? markAdditions(part, added) : part;
    }
    return properties?.schema as object;
  }
  return { schemas, describe };
}
