import { type ContractEntry, lowerLimits, upperLimits } from './describe-contract';

const getKey = ({ endpoint, field }: ContractEntry) => (field ? `${endpoint} ${field}` : endpoint);
const indexByKey = (entries: ContractEntry[]) => new Map(entries.map((entry) => [getKey(entry), entry]));

/** An undefined list allows anything. */
function isSubset(subset: unknown[] | undefined, superset: unknown[] | undefined) {
  if (!superset) return true;
  return subset?.every((item) => superset.includes(item)) ?? false;
}

/** The constraints under which `sender` may produce a value that `receiver` rejects. */
function findViolatedConstraints(sender: ContractEntry, receiver: ContractEntry) {
  const constraints: string[] = [];
  if (receiver.required && !sender.required) constraints.push('required');
  if (!isSubset(sender.types, receiver.types)) constraints.push('types');
  if (!isSubset(sender.values, receiver.values)) constraints.push('values');
  if (receiver.format && receiver.format !== sender.format) constraints.push('format');
  return [
    ...constraints,
    ...lowerLimits.filter((limit) => (sender[limit] ?? -Infinity) < (receiver[limit] ?? -Infinity)),
    ...upperLimits.filter((limit) => (sender[limit] ?? Infinity) > (receiver[limit] ?? Infinity)),
  ];
}

function findBreakingProperties(baseline: ContractEntry, current: ContractEntry) {
  if (baseline.field?.startsWith('request')) return findViolatedConstraints(baseline, current);
  if (baseline.field?.startsWith('response')) return findViolatedConstraints(current, baseline);
  return (['access', 'flag', 'produces'] as const).filter(
    (property) => baseline[property] !== current[property],
  );
}

/** Describes each change that would break a client built against `baselineEntries`. */
export function findBreakingChanges(baselineEntries: ContractEntry[], currentEntries: ContractEntry[]) {
  const [baseline, current] = [indexByKey(baselineEntries), indexByKey(currentEntries)];
  const changes: string[] = [];
  for (const [key, baselineEntry] of baseline) {
    const currentEntry = current.get(key);
    if (!currentEntry) changes.push(`${key}: removed`);
    else
      changes.push(
        ...findBreakingProperties(baselineEntry, currentEntry).map(
          (property) => `${key}: ${property} changed`,
        ),
      );
  }
  for (const [key, { field, required }] of current) {
    const parentKey = key.replace(/\.[^.]+$/, '');
    if (field?.startsWith('request') && required && !baseline.has(key) && baseline.has(parentKey))
      changes.push(`${key}: added as required`);
  }
  return changes;
}
