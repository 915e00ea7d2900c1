/** Equal for equal JSON values. Field order is ignored, because Postgres does not keep it. */
export function fingerprint(value: unknown): string {
  if (typeof value !== 'object' || value === null)
    return JSON.stringify(value ?? null);
  if (Array.isArray(value)) return `[${value.map(fingerprint).join()}]`;
  const fields = Object.entries(value).flatMap(([name, inner]) =>
    inner === undefined ? [] : `${JSON.stringify(name)}:${fingerprint(inner)}`,
  );
  return `{${fields.sort().join()}}`;
}

export const isSame = (a: unknown, b: unknown) =>
  a === b || fingerprint(a) === fingerprint(b);
