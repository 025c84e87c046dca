import {useQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {createCrimeHeatQuery} from '@/api/score';
import Text from '@/components/Text';
import {FLOATING_SHADOW, HEAT_COLORS} from '@/constants/theme';
import {useSession} from '@/runtime/SessionProvider';
import type {MapViewport} from '@/services/map';

const NOTICES = {
  loading: 'Loading the crime map…',
  failed: "Can't load the crime map",
  no_data: 'No crime data on this map',
  too_wide: 'Zoom in to see crime',
};

interface Props {
  viewport: MapViewport | null;
}

/** Explains the colors of CrimeHeatLayer, or why there are none. */
export default function CrimeHeatLegend({viewport}: Props) {
  const query = useQuery(createCrimeHeatQuery(useSession(), viewport?.bounds));
  const state = query.data?.coverage ?? (query.isError ? 'failed' : 'loading');
  return (
    <View
      style={FLOATING_SHADOW}
      className="pointer-events-none max-w-full self-start rounded-full bg-surface px-3 py-1.5">
      {state === 'covered' ? (
        <View
          accessible
          role="img"
          aria-label="Crime map: yellow has fewer reports, red has more"
          className="flex-row items-center gap-2">
          <Text variant="footnote">Fewer</Text>
          <View className="flex-row overflow-hidden rounded-full">
            {HEAT_COLORS.map(backgroundColor => (
              <View
                key={backgroundColor}
                className="h-2.5 w-4"
                style={{backgroundColor}}
              />
            ))}
          </View>
          <Text variant="footnote" className="shrink">
            More crime reports
          </Text>
        </View>
      ) : (
        <Text variant="footnote">{NOTICES[state]}</Text>
      )}
    </View>
  );
}
