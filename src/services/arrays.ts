export function splitIntoBatches<Value>(values: Value[], batchSize: number): Value[][] {
  const batches = [];
  for (let index = 0; index < values.length; index += batchSize) {
    batches.push(values.slice(index, index + batchSize));
  }
  return batches;
}

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

export function groupByKey<Value, Key>(values: Value[], getKey: (value: Value) => Key) {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
