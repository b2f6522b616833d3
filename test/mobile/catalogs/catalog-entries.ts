/** Every value at every depth, under its dotted key. An array item's key ends in its index. */
function listEntries(node: object, prefix = ''): [string, unknown][] {
  return Object.entries(node).flatMap(([name, value]) => {
    const key = `${prefix}${name}`;
    const hasChildren = typeof value === 'object' && value !== null;
    return [[key, value], ...(hasChildren ? listEntries(value, `${key}.`) : [])];
  });
}

export function getStrings(catalog: object): Map<string, string> {
  return new Map(listEntries(catalog).filter(([, value]) => typeof value === 'string'));
}

export function getArrays(catalog: object): Map<string, unknown[]> {
  return new Map(listEntries(catalog).filter(([, value]) => Array.isArray(value)));
}

/** `age.days_one` has the base `age.days` and the category `one`. Other keys have no category. */
export function splitPluralKey(key: string) {
  const match = /^(.+)_(zero|one|two|few|many|other)$/.exec(key);
  return { baseKey: match?.[1] ?? key, category: match?.[2] };
}
