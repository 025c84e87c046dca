import {View} from 'react-native';

import type {Route} from '@/api/generated';
import ListRow from '@/components/ListRow';
import {formatDistance} from '@/domain/formatUnits';
import {listGuidanceSteps} from '@/domain/routeGuidance';
import Sheet from '@/modals/Sheet';

import {MANEUVER_ICONS} from '../maneuverIcons';

interface Props {
  route: Route;
  traveledM: number;
  onClose(): void;
}

export default function TurnListSheet({route, traveledM, onClose}: Props) {
  const steps = listGuidanceSteps(route, traveledM);
  return (
    <Sheet title="Turns" onClose={onClose}>
      <View>
        {steps.map((step, index) => {
          const distanceM =
            step.startM - (steps[index - 1]?.startM ?? traveledM);
          return (
            <ListRow
              key={route.steps.indexOf(step)}
              icon={MANEUVER_ICONS[step.maneuver]}
              tone={index === 0 ? 'primary' : 'muted'}
              title={step.instruction}
              subtitle={
                distanceM > 0
                  ? `${index === 0 ? 'In' : 'After'} ${formatDistance(distanceM)}`
                  : undefined
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}
