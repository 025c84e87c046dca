import {useAtomValue} from 'jotai';
import NavigationIcon from 'lucide-react-native/icons/navigation-2';
import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';

import {latestFixAtom} from '@/atoms/location';
import {BRAND_COLORS, LIGHT_COLORS} from '@/constants/theme';
import {getHeading} from '@/domain/routes';
import type {Fix} from '@/services/location';
import {useServices} from '@/services/ServicesProvider';

// The phone redraws the marker's bitmap for each new angle.
const HEADING_STEP_DEG = 10;

interface Props {
  isFollowed: boolean;
  /** Called with each fix while `isFollowed`. */
  onFollow(fix: Fix): void;
}

/** Subscribes to the fixes itself, so that they re-render this marker and not the map. */
export default function CarMarker({isFollowed, onFollow}: Props) {
  const {Marker} = useServices().map;
  const fix = useAtomValue(latestFixAtom);
  const followFix = useEffectEvent(onFollow);

  useEffect(() => {
    if (fix && isFollowed) {
      followFix(fix);
    }
  }, [fix, isFollowed]);

  if (!fix) {
    return null;
  }
  const heading = getHeading(fix);
  const rotation =
    heading === undefined
      ? undefined
      : `${Math.round(heading / HEADING_STEP_DEG) * HEADING_STEP_DEG}deg`;
  return (
    <Marker
      position={fix}
      accessibilityLabel="Your position"
      contentKey={rotation}
      zIndex={10}>
      <View
        className="size-10 items-center justify-center rounded-full border-[3px] border-white"
        style={{backgroundColor: LIGHT_COLORS.primary}}>
        {rotation ? (
          <View style={{transform: [{rotate: rotation}]}}>
            <NavigationIcon
              size={18}
              color={BRAND_COLORS.white}
              fill={BRAND_COLORS.white}
            />
          </View>
        ) : (
          <View className="size-3 rounded-full bg-white" />
        )}
      </View>
    </Marker>
  );
}
