import { stringify, type ParsedUrlQueryInput } from 'node:querystring';

type Fields = Record<string, unknown>;

/** The keys of the first three parts match those of a route's schema. */
export interface RequestParts {
  params?: Fields;
  querystring?: Fields;
  body?: Fields;
  /** Defaults to `json`. */
  encoding?: keyof typeof BODY_ENCODINGS;
}

export interface EncodedRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  payload?: Buffer<ArrayBuffer>;
}

const BOUNDARY = 'plotling-test-boundary';

/** Replaces each unpaired surrogate, which percent-encoding cannot represent. */
function toText(value: unknown): string {
  return Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();
}

/** An array becomes a repeated key. */
function encodeQuery(fields: Fields): string {
  const query: ParsedUrlQueryInput = {};
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) query[name] = [value].flat().map(toText);
  }
  return stringify(query);
}

function encodeMultipart(fields: Fields): Buffer {
  const chunks = Object.entries(fields).flatMap(([name, value]) => {
    const header = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
    return value instanceof Uint8Array
      ? [`${header}; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`, value, '\r\n']
      : [`${header}\r\n\r\n${toText(value)}\r\n`];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

const BODY_ENCODINGS = {
  json: { contentType: 'application/json', encodeBody: (body: Fields) => JSON.stringify(body) },
  form: { contentType: 'application/x-www-form-urlencoded', encodeBody: encodeQuery },
  multipart: { contentType: `multipart/form-data; boundary=${BOUNDARY}`, encodeBody: encodeMultipart },
};

/** `routeName` is a method and a URL pattern, such as `GET /plants/:id`. */
export function encodeRequest(
  routeName: string,
  { params = {}, querystring, body, encoding = 'json' }: RequestParts,
  headers: Record<string, string> = {},
): EncodedRequest {
  const [method, urlPattern] = routeName.split(' ') as [EncodedRequest['method'], string];
  const path = urlPattern.replace(/:\w+|\*/g, (parameter) =>
    encodeURIComponent(toText(params[parameter.replace(':', '')])),
  );
  const url = querystring ? `${path}?${encodeQuery(querystring)}` : path;
  if (!body) return { method, url, headers };

  const { contentType, encodeBody } = BODY_ENCODINGS[encoding];
  const payload = Buffer.from(encodeBody(body));
  return { method, url, payload, headers: { ...headers, 'content-type': contentType } };
}
