const MAX_ENTRY_COUNT = 20_000;

type Key = string | number;

/** A trie with one level for each argument, which is several times faster than joining them into one key. */
interface CacheNode<Result> {
  children?: Map<Key, CacheNode<Result>>;
  result?: Result;
}

function findOrCreateNode<Result>(root: CacheNode<Result>, keys: Key[]): CacheNode<Result> {
  let node = root;
  for (const key of keys) {
    node.children ??= new Map();
    let child = node.children.get(key);
    if (!child) {
      child = {};
      node.children.set(key, child);
    }
    node = child;
  }
  return node;
}

/** Caches a pure function of strings and numbers. A full cache starts again empty. */
export function memoize<Arguments extends Key[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let root: CacheNode<Result> = {};
  let entryCount = 0;
  return (...args) => {
    if (entryCount >= MAX_ENTRY_COUNT) {
      root = {};
      entryCount = 0;
    }
    const node = findOrCreateNode(root, args);
    if (node.result === undefined) {
      entryCount++;
      node.result = compute(...args);
    }
    return node.result;
  };
}
