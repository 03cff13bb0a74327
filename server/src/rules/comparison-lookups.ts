import {memoize} from 'es-toolkit';

import type {Condition, ConditionField} from './condition.js';
import type {MessageFacts} from './evaluate-rules.js';
import {getAddressDomain, normalizeDomain} from './mail-domains.js';
import {normalizeText} from './normalize-text.js';
import {PhraseTrie} from './phrase-trie.js';

/** A condition before its negation. */
export type Comparison = Pick<Condition, 'field' | 'value'>;

/** Calls `onTrue` at least once with each comparison that is true for `message`, and visits no other. */
type ComparisonLookup<T> = (
  message: MessageFacts,
  onTrue: (comparison: T) => void,
) => void;

/** Returns one lookup for each field that `comparisons` read. */
export function createComparisonLookups<T extends Comparison>(
  comparisons: readonly T[],
): ComparisonLookup<T>[] {
  return Array.from(
    Map.groupBy(comparisons, ({field}) => field),
    ([field, fieldComparisons]) => createFieldLookup(field, fieldComparisons),
  );
}

function createFieldLookup<T extends Comparison>(
  field: ConditionField,
  comparisons: T[],
): ComparisonLookup<T> {
  const groupByValue = (normalizeValue: (value: string) => string) =>
    Map.groupBy(comparisons, ({value}) => normalizeValue(value));

  switch (field) {
    case 'fromAddress': {
      const groups = groupByValue(normalizeAddress);
      const findGroup = memoize((address: string) =>
        groups.get(normalizeAddress(address)),
      );
      return ({fromAddress}, onTrue) => findGroup(fromAddress)?.forEach(onTrue);
    }
    case 'fromDomain': {
      const groups = groupByValue(normalizeDomain);
      const findGroups = memoize((address: string) =>
        listEnclosingDomains(address).map(domain => groups.get(domain)),
      );
      return ({fromAddress}, onTrue) =>
        findGroups(fromAddress).forEach(group => group?.forEach(onTrue));
    }
    case 'subjectContains': {
      const groups = groupByValue(normalizeText);
      const trie = new PhraseTrie([...groups.keys()]);
      return ({subject}, onTrue) =>
        trie
          .findPhrases(normalizeText(subject))
          .forEach(phrase => groups.get(phrase)?.forEach(onTrue));
    }
    case 'hasGmailLabel': {
      const groups = groupByValue(normalizeText);
      const findGroup = memoize((labelId: string) =>
        groups.get(normalizeText(labelId)),
      );
      return ({receivedLabelIds}, onTrue) =>
        receivedLabelIds.forEach(id => findGroup(id)?.forEach(onTrue));
    }
    default:
      return (message, onTrue) => {
        if (message[field]) {
          comparisons.forEach(onTrue);
        }
      };
  }
}

function normalizeAddress(address: string): string {
  const domainIndex = address.lastIndexOf('@') + 1;
  return (
    normalizeText(address.slice(0, domainIndex)) +
    normalizeDomain(address.slice(domainIndex))
  );
}

/** The domain of `address` and each of its parent domains. */
function listEnclosingDomains(address: string): string[] {
  let domain = normalizeDomain(getAddressDomain(address));
  const domains = [domain];
  while (domain.includes('.')) {
    domain = domain.slice(domain.indexOf('.') + 1);
    domains.push(domain);
  }
  return domains;
}
