import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import EyeIcon from 'lucide-react-native/icons/eye';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UsersIcon from 'lucide-react-native/icons/users';

import type {ScoreAdvice} from '@/api/generated';
import ListRow, {type ListRowProps} from '@/components/ListRow';
import Section from '@/components/Section';

export default function AdviceSection({items}: {items: ScoreAdvice[]}) {
  const navigation = useNavigation();
  const rowPropsByKind: Record<ScoreAdvice['kind'], Partial<ListRowProps>> = {
    alert: {
      icon: TriangleAlertIcon,
      tone: 'danger',
    },
    time: {icon: ClockIcon},
    crime: {icon: EyeIcon},
    safety_timer: {
      icon: UsersIcon,
      onPress: () => navigation.navigate('SafetyTimer'),
    },
  };
  return (
    <Section title="What would help">
      {items.map(({kind, title, detail}) => (
        <ListRow
          key={kind}
          title={title}
          subtitle={detail}
          {...rowPropsByKind[kind]}
        />
      ))}
    </Section>
  );
}
