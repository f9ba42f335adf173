import type { InjectOptions } from 'fastify';
import openApi from '../../openapi.json' with { type: 'json' };

interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface OperationObject {
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation extends OperationObject {
  method: InjectOptions['method'];
  path: string;
}

export interface RequestValues {
  parameters: Record<string, unknown>;
  body?: unknown;
}

interface ValueSource {
  /** Valid values by property name or, failing that, by string format. */
  knownValues: Record<string, unknown>;
  pickElement: <Element>(list: Element[]) => Element;
}

const paths = openApi.paths as unknown as Record<string, Record<string, OperationObject>>;
const componentSchemas = openApi.components.schemas as unknown as Record<string, Schema>;

export const operations: Operation[] = Object.entries(paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase() as Operation['method'],
  })),
);

function buildValue(name: string, schema: Schema, source: ValueSource): unknown {
  const { knownValues, pickElement } = source;
  const variants = schema.anyOf ?? schema.oneOf;

  if (schema.$ref) return buildValue(name, componentSchemas[schema.$ref.split('/').at(-1)!]!, source);
  if (variants) return buildValue(name, pickElement(variants.filter(({ type }) => type !== 'null')), source);
  if (schema.enum) return pickElement(schema.enum);
  if (schema.items) return [buildValue(name, schema.items, source)];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([key, property]) => [key, buildValue(key, property, source)]),
    );
  }
  if (schema.type === 'null') return null;
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number') return 1;
  return schema.const ?? knownValues[name] ?? knownValues[schema.format ?? ''] ?? 'Text';
}

/** Returns a valid value for every parameter and every JSON body field of `operation`. */
export function buildRequestValues(
  { parameters = [], requestBody }: Operation,
  source: ValueSource,
): RequestValues {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return {
    parameters: Object.fromEntries(
      parameters.map(({ name, schema }) => [name, buildValue(name, schema, source)]),
    ),
    body: bodySchema && buildValue('body', bodySchema, source),
  };
}

/** Parameter values are inserted without URL encoding. */
export function serializeParameters(
  { path, parameters = [] }: Operation,
  values: RequestValues['parameters'],
) {
  const listEntries = (location: string) =>
    parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name }) => [name, String(values[name])]);
  const query = listEntries('query').map((entry) => entry.join('='));

  return {
    url: `${path.replace(/{(\w+)}/g, (_match, name) => String(values[name]))}?${query.join('&')}`,
    headers: Object.fromEntries(listEntries('header')),
  };
}
