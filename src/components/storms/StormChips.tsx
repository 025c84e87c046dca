import {useNavigation} from '@react-navigation/native';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';

import Icon from '@/components/Icon';
import MapChip from '@/components/map/MapChip';
import {formatStormLabel, getStormTone} from '@/domain/storms';
import {useSafetyCheck} from '@/hooks/useSafetyCheck';
import {useStorms} from '@/hooks/useStorms';

import {getStormIcon} from './getStormIcon';

interface Props {
  /** An empty storm layer reads as calm weather, so it needs a chip when data is missing. */
  isLayerShown: boolean;
}

/** The Map's chips for the most relevant storm and for an unanswered "Ask who's safe". */
export default function StormChips({isLayerShown}: Props) {
  const navigation = useNavigation();
  const {storms, isCurrent, isChecking, nowMs} = useStorms();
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
      {isLayerShown && !storm && !isCurrent && !isChecking && (
        <MapChip
          label="Storms unknown"
          leading={<Icon icon={CloudOffIcon} color="muted" size={18} />}
          onPress={() => navigation.navigate('Storms')}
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
