import fc from 'fast-check';

const AWKWARD_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'",
  '\\',
  'a & !b',
  '😀',
  '<b>x</b>',
  '=1+1',
  '__proto__',
  'constructor',
  '-1',
  '1e999',
  'x'.repeat(3000),
  '0000-01-01',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  'W10',
  'WyJ4IiwieSJd',
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 1e-320];
const PLAUSIBLE_STRINGS = [
  'Tofu',
  'US-IL',
  '60622',
  'person@test.example',
  '4242424242424242',
  '04/39',
  '123',
];

const malformedValue = fc.oneof(
  fc.constantFrom(...AWKWARD_STRINGS, ...AWKWARD_NUMBERS, undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

/**
 * Generates values that mostly follow a JSON schema, so that they pass validation often enough to reach
 * the handlers, with malformed parts mixed in. `knownIds` are the ids of real records.
 */
export function createSchemaArbitrary(rootSchema, namedSchemas, knownIds: string[]) {
  function createStringArbitrary({ format }) {
    if (format === 'uuid') {
      return fc.oneof({ arbitrary: fc.constantFrom(...knownIds), weight: 5 }, fc.uuid());
    }
    if (format === 'date') {
      return fc.constantFrom('2027-02-21', '2027-03-14', '2000-01-01', '2999-12-31');
    }
    if (format === 'date-time') {
      return fc.constantFrom('2027-02-13T02:00:00.000Z', '2999-12-31T23:59:59Z');
    }
    return fc.oneof(
      fc.constantFrom(...PLAUSIBLE_STRINGS),
      fc.constantFrom(...AWKWARD_STRINGS),
      fc.string({ unit: 'binary' }),
    );
  }

  function createConformingArbitrary(schema) {
    if (schema.$ref) return createConformingArbitrary(namedSchemas[schema.$ref.split('/').at(-1)]);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if ('const' in schema) return fc.constant(schema.const);
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives) return fc.oneof(...alternatives.map(createConformingArbitrary));

    switch (schema.type) {
      case 'object':
        return fc.record(
          Object.fromEntries(
            Object.entries(schema.properties ?? {}).map(([name, property]) => [
              name,
              createArbitrary(property),
            ]),
          ),
          { requiredKeys: schema.required ?? [] },
        );
      case 'array':
        return fc.array(createArbitrary(schema.items ?? {}), { maxLength: 3 });
      case 'string':
        return createStringArbitrary(schema);
      case 'integer':
        return fc.integer({ min: schema.minimum ?? 0, max: schema.maximum });
      case 'number':
        return fc.double({ min: schema.minimum, max: schema.maximum, noNaN: true });
      case 'boolean':
        return fc.boolean();
      default:
        return fc.constant(null);
    }
  }

  function createArbitrary(schema) {
    return fc.oneof({ arbitrary: createConformingArbitrary(schema), weight: 12 }, malformedValue);
  }

  return createArbitrary(rootSchema);
}
