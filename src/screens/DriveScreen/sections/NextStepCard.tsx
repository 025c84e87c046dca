import {useAtomValue} from 'jotai';
import RouteOffIcon from 'lucide-react-native/icons/route-off';
import {View} from 'react-native';

import type {Route} from '@/api/generated';
import {
  canReplanAtom,
  isOffRouteAtom,
  replanFailureAtom,
  traveledMAtom,
} from '@/atoms/trip';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {FLOATING_SHADOW} from '@/constants/theme';
import {formatDistance} from '@/domain/formatUnits';
import {listGuidanceSteps, toClause} from '@/domain/routeGuidance';

import {MANEUVER_ICONS} from '../maneuverIcons';

// The card's text is large already, and the map must stay visible below it.
const MAX_FONT_SCALE = 1.3;

function useGuidance(route: Route) {
  const traveledM = useAtomValue(traveledMAtom);
  const isOffRoute = useAtomValue(isOffRouteAtom);
  const replanFailure = useAtomValue(replanFailureAtom);
  const canReplan = useAtomValue(canReplanAtom);
  const [step, followingStep] = listGuidanceSteps(route, traveledM);
  if (isOffRoute || !step) {
    return {
      icon: RouteOffIcon,
      headline: 'Off route',
      instruction:
        replanFailure || !canReplan
          ? 'Head back to the route'
          : 'Finding a new route…',
      note: replanFailure,
    };
  }
  return {
    icon: MANEUVER_ICONS[step.maneuver],
    headline:
      step.startM > traveledM ? formatDistance(step.startM - traveledM) : null,
    instruction: step.instruction,
    note: followingStep && `Then ${toClause(followingStep)}`,
  };
}

export default function NextStepCard({route}: {route: Route}) {
  const {icon, headline, instruction, note} = useGuidance(route);
  return (
    <View
      accessible
      style={FLOATING_SHADOW}
      className="gap-2 rounded-3xl bg-navy px-4 py-3">
      <View className="min-h-16 flex-row items-center gap-4">
        <Icon icon={icon} color="white" size={40} />
        <View className="flex-1">
          {headline ? (
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="font-bold text-2xl text-white">
              {headline}
            </Text>
          ) : null}
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={3}
            className="font-semibold text-lg text-white">
            {instruction}
          </Text>
        </View>
      </View>
      {note ? (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}
          className="text-sm text-white opacity-80">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
