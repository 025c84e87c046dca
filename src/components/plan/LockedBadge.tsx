import type {Feature} from '@/api/generated';
import Badge from '@/components/Badge';
import {useHasFeature} from '@/hooks/useCurrentUser';

interface Props {
  feature: Feature;
  tierName: string;
}

/** Names the tier that a feature needs, unless the user has it. */
export default function LockedBadge({feature, tierName}: Props) {
  return useHasFeature(feature) ? null : <Badge label={tierName} />;
}
