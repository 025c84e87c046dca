import type {IncidentTypeCount} from '@/api/generated';

const MAX_ROW_COUNT = 6;

/** Sums the rarest types into one last row. `typeCounts` has the commonest first. */
export function groupRareTypes(
  typeCounts: IncidentTypeCount[],
): IncidentTypeCount[] {
  if (typeCounts.length <= MAX_ROW_COUNT) {
    return typeCounts;
  }
  const rareCount = typeCounts
    .slice(MAX_ROW_COUNT - 1)
    .reduce((total, {count}) => total + count, 0);
  return [
    ...typeCounts.slice(0, MAX_ROW_COUNT - 1),
    {type: 'Everything else', count: rareCount},
  ];
}
