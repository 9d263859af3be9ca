type PropertySchema = {
  'x-min-graphemes'?: number;
  'x-max-graphemes'?: number;
};

type TextLimits = Record<string, Record<string, { min: number; max: number }>>;

/** Collects the grapheme limits of OpenAPI object schemas, by schema name and property name. */
export function collectTextLimits(
  schemas: Record<string, { properties?: Record<string, PropertySchema> }>,
): TextLimits {
  const textLimits: TextLimits = {};
  for (const [schemaName, { properties = {} }] of Object.entries(schemas)) {
    for (const [propertyName, property] of Object.entries(properties)) {
      const { 'x-min-graphemes': min = 0, 'x-max-graphemes': max } = property;
      if (max !== undefined) {
        textLimits[schemaName] = { ...textLimits[schemaName], [propertyName]: { min, max } };
      }
    }
  }
  return textLimits;
}
