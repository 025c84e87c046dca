import type {LucideIcon} from 'lucide-react-native';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import FlagIcon from 'lucide-react-native/icons/flag';
import {Fragment} from 'react';

import type {Coordinate} from '@/api/generated';
import RouteLine from '@/components/routes/RouteLine';
import {LIGHT_COLORS} from '@/constants/theme';
import {useColors} from '@/hooks/useColors';
import {useServices} from '@/services/ServicesProvider';

import FittedMap from './FittedMap';
import IconMarker from './IconMarker';

const FINISH_MARKER = {icon: FlagIcon, accessibilityLabel: 'Finish'};

interface Props {
  /** Dashed lines join them. */
  segments: Coordinate[][];
  endMarker?: {icon: LucideIcon; accessibilityLabel: string};
}

/** A recorded path. It fills its parent. */
export default function TrackMap({segments, endMarker = FINISH_MARKER}: Props) {
  const {Polyline} = useServices().map;
  const colors = useColors();
  const points = segments.flat();
  const [start, end] = [points[0], points.at(-1)];
  return (
    <FittedMap accessibilityLabel="Map of the path" points={points}>
      {segments.map((segment, index) => {
        const previousEnd = segments[index - 1]?.at(-1);
        return (
          <Fragment key={index}>
            {previousEnd && (
              <Polyline
                points={[previousEnd, ...segment.slice(0, 1)]}
                color={colors.muted}
                width={3}
                isDashed
              />
            )}
            <RouteLine points={segment} />
          </Fragment>
        );
      })}
      {start && (
        <IconMarker
          position={start}
          accessibilityLabel="Start"
          icon={CircleDotIcon}
          backgroundColor={LIGHT_COLORS.primary}
          size={28}
        />
      )}
      {end && <IconMarker {...endMarker} position={end} size={36} zIndex={1} />}
    </FittedMap>
  );
}
