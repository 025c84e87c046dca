import {useAtomValue} from 'jotai';
import CarIcon from 'lucide-react-native/icons/car';
import MapPinCheckIcon from 'lucide-react-native/icons/map-pin-check';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import RouteOffIcon from 'lucide-react-native/icons/route-off';
import {match, P} from 'ts-pattern';

import type {LeaveByFields} from '@/api/generated';
import {isPausedAtom} from '@/atoms/location';
import {formatDuration} from '@/domain/formatTime';
import {describeLeaveBy} from '@/domain/leaveBy';
import {useNow} from '@/hooks/useNow';

import Card from './Card';
import ListRow, {type ListRowProps} from './ListRow';

const NO_TIME_ROW = {title: 'No leave-by time', tone: 'muted'} as const;

/** The user's own time to leave, or why there is none. Renders nothing without a status. */
export default function LeaveByCard({estimate}: {estimate: LeaveByFields}) {
  const nowMs = useNow();
  const isPaused = useAtomValue(isPausedAtom);
  const row = match(estimate)
    .returnType<ListRowProps | null>()
    .with({leaveBy: P.string, etaS: P.number}, ({leaveBy, etaS}) => {
      const {label, tone} = describeLeaveBy(leaveBy, nowMs);
      return {
        icon: CarIcon,
        tone,
        title: label,
        subtitle: `${formatDuration(etaS)} drive from here in typical traffic, plus 10 min to spare. Only you see this.`,
      };
    })
    .with({leaveByStatus: 'arrived'}, () => ({
      icon: MapPinCheckIcon,
      tone: 'low',
      title: "You're there now",
      subtitle: "If you go somewhere else, you'll get a leave-by time.",
    }))
    .with({leaveByStatus: 'no_location'}, () => ({
      ...NO_TIME_ROW,
      icon: MapPinOffIcon,
      subtitle: isPaused
        ? 'Your location is paused. Resume it on the Map to get one.'
        : "Your phone hasn't sent a location in the last 15 minutes. Check that location is on.",
    }))
    .with({leaveByStatus: 'no_route'}, () => ({
      ...NO_TIME_ROW,
      icon: RouteOffIcon,
      subtitle: "We can't find a drive from where you are to this place.",
    }))
    .otherwise(() => null);
  return (
    row && (
      <Card className="py-1">
        <ListRow {...row} />
      </Card>
    )
  );
}
