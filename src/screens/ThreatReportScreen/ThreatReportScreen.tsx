import FileTextIcon from 'lucide-react-native/icons/file-text';

import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import type {StackScreenProps} from '@/navigation/types';

import ReportSection from './sections/ReportSection';

export default function ThreatReportScreen({
  navigation,
  route,
}: StackScreenProps<'ThreatReport'>) {
  const pickPlace = usePlacePicker();
  const place = route.params?.place;

  async function chooseDestination() {
    const destination = await pickPlace({title: 'Where are you going?'});
    if (destination) {
      navigation.setParams({place: destination});
    }
  }

  if (place) {
    // The key keeps one destination's report from showing under another's name.
    return (
      <ReportSection
        key={`${place.lat},${place.lng}`}
        place={place}
        onChangePlace={chooseDestination}
      />
    );
  }
  return (
    <Screen title="Threat report">
      <EmptyState
        icon={FileTextIcon}
        title="Know before you go"
        message="See recent crime, the busiest hours and live alerts for any destination."
        action={{label: 'Choose a destination', onPress: chooseDestination}}
      />
    </Screen>
  );
}
