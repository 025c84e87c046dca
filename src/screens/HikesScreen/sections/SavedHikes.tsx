import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import MountainIcon from 'lucide-react-native/icons/mountain';

import {createHikesQuery} from '@/api/hikes';
import {HIKE_QUEUE} from '@/background/hikes/hikeActions';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import {useSession} from '@/runtime/SessionProvider';

import HikeRow from '../components/HikeRow';
import UnsentCheckInBanner from '../components/UnsentCheckInBanner';

export default function SavedHikes() {
  const navigation = useNavigation();
  const query = useQuery(createHikesQuery(useSession()));
  const unsentHikes = useOutboxItems(HIKE_QUEUE)
    .map(item => item.payload)
    .filter(({id}) => !query.data?.some(saved => saved.id === id));
  return (
    <Screen
      title="Hikes"
      footer={
        <Button
          label="New hike"
          onPress={() => navigation.navigate('NewHike')}
        />
      }>
      <UnsentCheckInBanner />
      {unsentHikes.length > 0 && (
        <Section title="Only on this phone" description="Not uploaded yet.">
          {unsentHikes.map(({id, hike}) => (
            <HikeRow key={id} hikeId={id} hike={hike} />
          ))}
        </Section>
      )}
      <QueryView query={query}>
        {hikes =>
          hikes.length > 0 && (
            <Section title="Saved hikes" description="Only you can see them.">
              {hikes.map(hike => (
                <HikeRow key={hike.id} hikeId={hike.id} hike={hike} />
              ))}
            </Section>
          )
        }
      </QueryView>
      {query.data?.length === 0 && unsentHikes.length === 0 && (
        <EmptyState
          icon={MountainIcon}
          title="No hikes yet"
          message="Start one while you still have a signal. The track keeps recording without it."
        />
      )}
    </Screen>
  );
}
