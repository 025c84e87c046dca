import {useInfiniteQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import CarIcon from 'lucide-react-native/icons/car';

import {createDrivesQuery} from '@/api/drives';
import {isPausedAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PermissionBanner from '@/components/PermissionBanner';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import {useSession} from '@/runtime/SessionProvider';

import DriveList from '../components/DriveList';

export default function DriveHistorySection() {
  const query = useInfiniteQuery(createDrivesQuery(useSession()));
  const isPaused = useAtomValue(isPausedAtom);
  return (
    <Section
      title="Past drives"
      description="The last 30 days. Only you can see them.">
      <PermissionBanner
        name="backgroundLocation"
        message="Drives can be missed while Porchlight is closed."
      />
      {isPaused && (
        <Banner message="Drives aren't recorded while your location is paused." />
      )}
      <QueryView query={query}>
        {drives =>
          drives.length > 0 ? (
            <DriveList drives={drives} />
          ) : (
            <EmptyState
              icon={CarIcon}
              title="No drives yet"
              message="Take this phone along, and your next drive appears here by itself."
            />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show earlier drives"
          variant="secondary"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
          className="mt-2"
        />
      )}
    </Section>
  );
}
