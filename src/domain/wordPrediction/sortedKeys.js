const MAX_CHARACTER = '\uffff';

function findLowerBound(sortedKeys, key) {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedKeys[middle] < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the first index of `key` in `sortedKeys`, or -1. */
export function findKeyIndex(sortedKeys, key) {
  const index = findLowerBound(sortedKeys, key);
  return sortedKeys[index] === key ? index : -1;
}

/** Returns the half-open index range of the keys that start with `prefix`. */
export function findPrefixRange(sortedKeys, prefix) {
  return {
    start: findLowerBound(sortedKeys, prefix),
    end: findLowerBound(sortedKeys, prefix + MAX_CHARACTER),
  };
}
