import fc from 'fast-check';

/** The part of JSON Schema that `openapi.json` uses for requests. */
export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  minimum?: number;
  maximum?: number;
}

export interface ArbitraryContext {
  resolveReference(reference: string): JsonSchema;
  /** Values that exist on the server, by field name, so that a request gets past the first look-up. */
  knownValues: Record<string, unknown[]>;
  knownIds: string[];
}

const EDGE_TEXTS = ['', ' ', 'a\0b', '\uD800', '🎉', "'; --", '%', '../..', '__proto__', 'a\r\nb', 'x'.repeat(3000)];
const EDGE_DATES = ['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const EDGE_ZONES = ['utc', 'UTC+3', '+01', 'EST', 'PST', 'Factory', 'Etc/GMT-14', 'US/Pacific-New', 'SystemV/AST4'];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

const malformedValue = fc.oneof(
  fc.constantFrom<unknown>(...EDGE_TEXTS, ...EDGE_DATES, ...EDGE_ZONES, ...EDGE_NUMBERS, null, undefined),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function createText({ format }: JsonSchema, context: ArbitraryContext): fc.Arbitrary<unknown> {
  if (format === 'uuid') return fc.oneof(fc.constantFrom(...context.knownIds), fc.uuid());
  if (format === 'email') return fc.emailAddress();
  if (format === 'date') return fc.constantFrom('2027-01-11', '1900-01-01', '8999-12-31');
  if (format === 'date-time')
    return fc.constantFrom('2027-01-11T10:00:00Z', '1900-01-01T00:00:00+23:59', '8999-12-31T23:59:59-23:59');
  return fc.oneof(fc.string({ minLength: 8 }), fc.constantFrom(...EDGE_TEXTS));
}

function createPlausibleValue(schema: JsonSchema, context: ArbitraryContext): fc.Arbitrary<unknown> {
  if (schema.$ref) return createPlausibleValue(context.resolveReference(schema.$ref), context);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => createPlausibleValue(option, context)));
  if (schema.items) return fc.array(createValue(schema.items, context), { maxLength: 2 });
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(([name, field]) => [name, createValue(field, context, name)]);
    return fc.record(Object.fromEntries(entries));
  }
  if (schema.type === 'string') return createText(schema, context);
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.type === 'boolean') return fc.boolean();
  return schema.type === 'null' ? fc.constant(null) : malformedValue;
}

/** Mostly what `schema` describes, with any part malformed now and then, so that requests also reach the handlers. */
export function createValue(schema: JsonSchema, context: ArbitraryContext, fieldName = ''): fc.Arbitrary<unknown> {
  const knownValues = context.knownValues[fieldName];
  const plausibleValue = knownValues ? fc.constantFrom(...knownValues) : createPlausibleValue(schema, context);
  return fc.oneof({ weight: 6, arbitrary: plausibleValue }, { weight: 1, arbitrary: malformedValue });
}

export const TIME_ZONE_VALUES = ['Europe/Berlin', 'Pacific/Kiritimati', ...EDGE_ZONES];
