import {useQuery} from '@tanstack/react-query';

import {createDoorbellRingsQuery} from '@/api/doorbell';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

import RingRow from '../components/RingRow';

export default function RingHistory({
  hasSeveralDoorbells,
}: {
  hasSeveralDoorbells: boolean;
}) {
  const query = useQuery(createDoorbellRingsQuery(useSession()));
  return (
    <Section title="Recent rings">
      <QueryView query={query}>
        {rings =>
          rings.length === 0 ? (
            <Text className="text-muted">
              No rings yet. Press the doorbell to try it.
            </Text>
          ) : (
            <>
              {rings.map(ring => (
                <RingRow
                  key={ring.id}
                  ring={ring}
                  showsOwner={hasSeveralDoorbells}
                />
              ))}
              <Text variant="footnote" className="mt-2">
                Someone is unknown when they had no recent location, or when
                they or the doorbell's owner aren't sharing with you. Rings are
                kept for 30 days.
              </Text>
            </>
          )
        }
      </QueryView>
    </Section>
  );
}
