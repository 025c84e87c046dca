import CarIcon from 'lucide-react-native/icons/car';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type {RecipientWarning} from '@/api/generated';
import Banner from '@/components/Banner';
import {formatList, truncateName} from '@/domain/formatText';

interface Props {
  warnings: RecipientWarning[];
  /** Absent while there is nothing to send. */
  onHold: (() => void) | undefined;
}

export default function WarningBanners({warnings, onHold}: Props) {
  const drivers = formatSubject(warnings, 'driving');
  const atRisk = formatSubject(warnings, 'high_score');
  return (
    <>
      {drivers ? (
        <Banner
          tone="moderate"
          icon={CarIcon}
          message={`${drivers} driving`}
          action={onHold && {label: 'Send when parked', onPress: onHold}}
        />
      ) : null}
      {atRisk ? (
        <Banner
          tone="elevated"
          icon={TriangleAlertIcon}
          message={`${atRisk} in a risky area. A message could distract them.`}
        />
      ) : null}
    </>
  );
}

/** "Maya is", "Leo and Maya are", or null. */
function formatSubject(
  warnings: RecipientWarning[],
  reason: RecipientWarning['reason'],
): string | null {
  const names = warnings
    .filter(warning => warning.reason === reason)
    .map(warning => truncateName(warning.displayName));
  const verb = names.length === 1 ? 'is' : 'are';
  return names.length > 0 ? `${formatList(names)} ${verb}` : null;
}
