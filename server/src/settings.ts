import * as v from 'valibot';

export type Environment = Record<string, string | undefined>;

/** A failure that the operator can correct. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** Throws an `OperatorError` with one line per invalid setting. An empty value counts as unset. */
export function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, settings, { abortPipeEarly: true });
  if (result.success) return result.output;

  const lines = result.issues.map((issue) => {
    const isMissingKey = issue.type === 'object';
    return `${v.getDotPath(issue)} ${isMissingKey ? 'is required' : issue.message}`;
  });
  throw new OperatorError(lines.join('\n'));
}

export function createIntegerSetting(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** The error message omits the value, because a URL can hold a password. */
export function createUrlSetting(protocols: string[]): v.GenericSchema<string> {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    ),
  );
}

export function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

export function isLoopbackUrl(url: string): boolean {
  return isLoopbackHost(new URL(url).hostname);
}
