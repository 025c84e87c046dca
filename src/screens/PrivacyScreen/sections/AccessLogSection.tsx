import {useQuery} from '@tanstack/react-query';
import EyeIcon from 'lucide-react-native/icons/eye';

import type {AccessLogEntry} from '@/api/generated';
import {createAccessLogQuery} from '@/api/sharing';
import ListRow from '@/components/ListRow';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {formatList} from '@/domain/formatText';
import {formatDay} from '@/domain/formatTime';
import {useSession} from '@/runtime/SessionProvider';

export default function AccessLogSection() {
  const query = useQuery(createAccessLogQuery(useSession()));
  return (
    <Section
      title="Who received your location"
      description="Each day it reached someone's phone, whether or not they looked.">
      <QueryView query={query}>{renderDays}</QueryView>
    </Section>
  );
}

function renderDays(entries: AccessLogEntry[]) {
  if (entries.length === 0) {
    return <Text className="py-2">No one in the last 30 days.</Text>;
  }
  const dates = [...new Set(entries.map(entry => entry.date))];
  return dates.map(date => (
    <ListRow
      key={date}
      icon={EyeIcon}
      tone="muted"
      title={formatDay(date)}
      subtitle={formatList(
        entries
          .filter(entry => entry.date === date)
          .map(entry => entry.displayName),
      )}
    />
  ));
}
