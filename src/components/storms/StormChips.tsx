import {useNavigation} from '@react-navigation/native';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';

import Icon from '@/components/Icon';
import MapChip from '@/components/map/MapChip';
import {formatStormLabel, getStormTone} from '@/domain/storms';
import {useSafetyCheck} from '@/hooks/useSafetyCheck';
import {useStorms} from '@/hooks/useStorms';

import {getStormIcon} from './getStormIcon';

/** The Map's chips for the most relevant storm and for an unanswered "Ask who's safe". */
export default function StormChips() {
  const navigation = useNavigation();
  const {storms, nowMs} = useStorms();
  const {needsAnswer} = useSafetyCheck();
  const storm = storms.find(({level}) => level !== 'advisory');
  return (
    <>
      {storm && (
        <MapChip
          label={formatStormLabel(storm, nowMs)}
          leading={
            <Icon
              icon={getStormIcon(storm.name)}
              color={getStormTone(storm)}
              size={18}
            />
          }
          onPress={() => navigation.navigate('Storms', {stormId: storm.id})}
        />
      )}
      {needsAnswer && (
        <MapChip
          label="Are you safe?"
          leading={<Icon icon={ShieldAlertIcon} color="primary" size={18} />}
          onPress={() => navigation.navigate('SafetyCheck')}
        />
      )}
    </>
  );
}
