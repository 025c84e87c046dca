import {useNavigation} from '@react-navigation/native';
import MapPinIcon from 'lucide-react-native/icons/map-pin';

import type {Insights} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {formatCount} from '@/domain/formatText';

import {describeRoutine} from '../describeRoutine';

export default function FrequentPlacesSection({
  insights: {places, minSampleCount},
}: {
  insights: Insights;
}) {
  const navigation = useNavigation();
  return (
    <Section
      title="Frequent places"
      description="Learned from your last 30 days. Only you can see them.">
      {places.map(({name, lat, lng, dayCount, routines}) => (
        <ListRow
          key={`${lat},${lng}`}
          icon={MapPinIcon}
          title={name}
          subtitle={
            routines.length > 0
              ? routines.map(describeRoutine).join('\n')
              : `No usual time. That takes ${minSampleCount} similar arrivals.`
          }
          trailing={
            <Text variant="caption">{formatCount(dayCount, 'day')}</Text>
          }
          onPress={() =>
            navigation.navigate('WorryScore', {point: {lat, lng}, name})
          }
        />
      ))}
    </Section>
  );
}
