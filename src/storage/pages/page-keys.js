// A key identifies one version of one page: `tallyroo:<collection>#<position>:<commit>:<kind>`.
import { groupBy } from '../../lib/arrays';

const KEY_PREFIX = 'tallyroo:';

export function formatPageKey({ collection, position, commitNumber, isTombstone }) {
  const kind = isTombstone ? 'tombstone' : 'page';
  return `${KEY_PREFIX}${collection}#${position}:${commitNumber}:${kind}`;
}

export function isPageKey(key) {
  return key.startsWith(KEY_PREFIX);
}

export function getKeyCollection(key) {
  return key.slice(KEY_PREFIX.length, key.lastIndexOf('#'));
}

export function parsePageKey(key) {
  const [position, commitNumber, kind] = key.slice(key.lastIndexOf('#') + 1).split(':');
  return {
    key,
    position: Number(position),
    commitNumber: Number(commitNumber),
    isTombstone: kind === 'tombstone',
  };
}

/**
 * Returns one collection's pages as of `commitNumber`, in order: the latest version at each
 * position, unless that version is a tombstone.
 */
export function selectLivePages(keys, commitNumber) {
  const committedVersions = keys
    .map(parsePageKey)
    .filter(version => version.commitNumber <= commitNumber)
    .sort((first, second) => second.commitNumber - first.commitNumber);
  return [...groupBy(committedVersions, version => version.position).values()]
    .map(versions => versions[0])
    .filter(version => !version.isTombstone)
    .sort((first, second) => first.position - second.position);
}
