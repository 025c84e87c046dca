import {useNavigation} from '@react-navigation/native';
import CalendarIcon from 'lucide-react-native/icons/calendar';

import ListRow from '@/components/ListRow';
import {describePeriod} from '@/domain/calendar';
import {useNextEvent} from '@/hooks/useNextEvent';

export default function NextEventRow({userId}: {userId: string}) {
  const {navigate} = useNavigation();
  const event = useNextEvent(userId);
  if (!event) {
    return null;
  }
  const {id: eventId, occurrenceIndex, title} = event;
  return (
    <ListRow
      icon={CalendarIcon}
      title={title}
      subtitle={describePeriod(event, Date.now())}
      onPress={() => navigate('Event', {eventId, occurrenceIndex})}
    />
  );
}
