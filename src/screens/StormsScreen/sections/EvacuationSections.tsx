import BuildingIcon from 'lucide-react-native/icons/building';
import RouteIcon from 'lucide-react-native/icons/route';
import {View} from 'react-native';

import type {OpenShelter, StormFeature, StormReport} from '@/api/generated';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import {describeFeedProblem} from '@/domain/describeFeedProblem';
import {formatDistance} from '@/domain/formatUnits';

import HomeZoneRow from '../components/HomeZoneRow';
import {useRouteOut} from '../hooks/useRouteOut';

interface Props {
  report: StormReport;
  storms: StormFeature[];
}

export default function EvacuationSections({report, storms}: Props) {
  const routeOut = useRouteOut(report, storms);
  return (
    <>
      <Section title="Evacuation">
        <HomeZoneRow home={report.home} />
        <View className="gap-2">
          <Button
            label="Route out"
            icon={RouteIcon}
            variant="secondary"
            isCompact
            isLoading={routeOut.isPending}
            onPress={routeOut.findRouteOut}
          />
          <ErrorBanner error={routeOut.error} />
          {routeOut.notice && (
            <Banner tone="moderate" message={routeOut.notice} />
          )}
        </View>
      </Section>
      <Section title="Open shelters" description={describeShelterList(report)}>
        {report.shelters.map(shelter => (
          <ListRow
            key={shelter.id}
            icon={BuildingIcon}
            title={shelter.name}
            subtitle={describeShelter(shelter)}
            onPress={() => routeOut.routeToShelter(shelter)}
          />
        ))}
      </Section>
    </>
  );
}

function describeShelterList({feeds, origin, shelters}: StormReport) {
  const problem = describeFeedProblem('Shelter listings', feeds.shelters);
  if (problem !== null || shelters.length > 0) {
    return problem ?? undefined;
  }
  return origin
    ? 'None listed nearby. Shelters usually open shortly before a storm.'
    : 'Set your Home or turn on location to see the nearest ones.';
}

function describeShelter(shelter: OpenShelter): string {
  const facts = [
    formatDistance(shelter.distanceM),
    shelter.address,
    shelter.allowsPets && 'pets allowed',
    shelter.isWheelchairAccessible && 'wheelchair access',
  ];
  return facts.filter(Boolean).join(' · ');
}
