import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { START_TIME, TODAY } from './fakeClock.js';

const STRING_BY_FORMAT = {
  date: TODAY,
  'date-time': START_TIME.toISOString(),
  email: 'sample@example.com',
  uri: 'https://example.com/sample',
};

/** The smallest value that a JSON Schema describes, with every optional field filled in. */
function createSample(schema, definitions) {
  if (schema.$ref) return createSample(definitions[schema.$ref.split('/').at(-1)], definitions);
  const [variant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (variant) return createSample(variant, definitions);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createSample(property, definitions),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () => createSample(schema.items, definitions));
    case 'boolean':
      return false;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      if (schema.format === 'uuid') return randomUUID();
      return STRING_BY_FORMAT[schema.format] ?? 'x'.repeat(schema.minLength || 1);
  }
}

function createSampleInput(schema) {
  if (!schema) return undefined;
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return createSample(jsonSchema, jsonSchema.$defs);
}

/** Well-typed input for any route. Its ids, apart from `memberId`, match no row. */
export function createSampleRequest(route, memberId) {
  const params = createSampleInput(route.params);
  const { cursor, ...query } = createSampleInput(route.query) ?? {};
  return {
    params: params?.memberId ? { ...params, memberId } : params,
    query,
    body: createSampleInput(route.body),
  };
}

export function callOperation(api, route, { params, query, body }) {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]));
  return api[route.method](path).query(query).send(body);
}
