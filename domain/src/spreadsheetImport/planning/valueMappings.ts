import { findMaximum, groupBy } from '../../collections';
import type { Protocol, User } from '../../model';
import { listAnimalProtocols } from '../../protocols';
import { normalizeSearchText } from '../../search';
import type { LabState } from '../../state';
import { deriveId } from './deriveId';

/** An amendment belongs to its protocol: `2023-14-AMM3` and `2023-14 rev 2` are `2023-14`. */
const AMENDMENT_PATTERN = /[\s(,/_-]+(amm|amd|amend|amendment|rev|revision)[\s.#-]*\d*\)?$/i;

/** A protocol of the lab, or one that the import creates. */
export type ProtocolTarget = Pick<Protocol, 'id' | 'title'>;

/** What each spelling in the file stands for. */
export interface ValueMappings {
  /** Null makes the importing user the owner, and keeps the spelling in the stock's notes. */
  ownerIds: ReadonlyMap<string, string | null>;
  protocols: ReadonlyMap<string, ProtocolTarget | null>;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[^\s.,;:#()/_-]+/g) ?? [];
}

function getNameKeys({ id, displayName, email }: User) {
  const words = splitWords(displayName);
  const initials = words.map((word) => word.charAt(0));
  return {
    id,
    fullKeys: [words.join(''), [...words].reverse().join(''), splitWords(email).join('')],
    shortKeys: [...words, initials.join(''), `${initials[0]}${words.at(-1)}`],
  };
}

/** Matches a name, an email address, one word of a name or initials, if only one member fits. */
export function suggestOwners(
  state: LabState,
  spellings: readonly string[],
): ValueMappings['ownerIds'] {
  const users = state.user.getAll().map(getNameKeys);
  function findOwnerId(spelling: string): string | null {
    const key = splitWords(spelling).join('');
    const fullMatches = users.filter((user) => user.fullKeys.includes(key));
    const shortMatches = users.filter((user) => user.shortKeys.includes(key));
    const [match, otherMatch] = fullMatches.length > 0 ? fullMatches : shortMatches;
    return match && !otherMatch ? match.id : null;
  }
  return new Map(spellings.map((spelling) => [spelling, findOwnerId(spelling)]));
}

function getProtocolKey(title: string): string {
  return splitWords(title).join('');
}

function getBaseProtocolKey(title: string): string {
  return getProtocolKey(title.replace(AMENDMENT_PATTERN, ''));
}

export function createProtocolTarget(state: LabState, title: string): ProtocolTarget {
  const id = deriveId(state.protocol, `protocol/${title}`);
  return state.protocol.get(id) ?? { id, title };
}

/** Spellings that differ in case, punctuation or amendment get one protocol, existing or new. */
export function suggestProtocols(
  state: LabState,
  spellings: readonly string[],
): ValueMappings['protocols'] {
  const protocols = listAnimalProtocols(state);
  const protocolsByKey = groupBy(protocols, ({ title }) => getProtocolKey(title));
  const protocolsByBaseKey = groupBy(protocols, ({ title }) => getBaseProtocolKey(title));

  const targets = new Map<string, ProtocolTarget>();
  for (const [baseKey, variants] of groupBy(spellings, getBaseProtocolKey)) {
    const shortestVariant = findMaximum(variants, (variant) => -variant.length) ?? variants[0];
    const sharedTarget =
      protocolsByBaseKey.get(baseKey)?.[0] ?? createProtocolTarget(state, shortestVariant);
    for (const variant of variants)
      targets.set(variant, protocolsByKey.get(getProtocolKey(variant))?.[0] ?? sharedTarget);
  }
  return targets;
}
