// A field path names one value of a request, such as `body.plants.0.id`.
import { z } from 'zod';

const PART_NAMES = ['params', 'querystring', 'body'];

export function getField(request, fieldPath) {
  return fieldPath.split('.').reduce((parent, key) => parent?.[key], request);
}

/** Returns a copy of `container`. A `fieldPath` whose parent is not an object or array changes nothing. */
export function replaceField(container, fieldPath, value) {
  if (!isContainer(container)) return container;
  const [key, ...childKeys] = fieldPath.split('.');
  const child = childKeys.length > 0 ? replaceField(container[key], childKeys.join('.'), value) : value;
  return Object.assign(Array.isArray(container) ? [...container] : { ...container }, { [key]: child });
}

function isContainer(value) {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
}

function listChildPaths(value, path) {
  if (!isContainer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    `${path}.${key}`,
    ...listChildPaths(child, `${path}.${key}`),
  ]);
}

export function listFieldPaths(request) {
  return PART_NAMES.flatMap((partName) => listChildPaths(request[partName], partName));
}

function listUuidPaths({ format, properties = {}, items, anyOf = [], oneOf = [] }, path) {
  if (format === 'uuid') return [path];
  return [
    ...Object.entries(properties).flatMap(([key, schema]) => listUuidPaths(schema, `${path}.${key}`)),
    ...[...anyOf, ...oneOf].flatMap((schema) => listUuidPaths(schema, path)),
    ...(items ? listUuidPaths(items, `${path}.0`) : []),
  ];
}

/** Returns the path of each UUID that the schemas of a route accept. */
export function listIdPaths(routeSchema) {
  return PART_NAMES.filter((partName) => routeSchema[partName]).flatMap((partName) =>
    listUuidPaths(z.toJSONSchema(routeSchema[partName], { io: 'input', unrepresentable: 'any' }), partName),
  );
}
