import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import UsersIcon from 'lucide-react-native/icons/users';

import {createSosContactsQuery} from '@/api/sos';
import {permissionsAtom} from '@/atoms/device';
import {requestPermission} from '@/background/core/permissions';
import type {Action} from '@/components/Banner';
import {useHasFeature} from '@/hooks/useCurrentUser';
import {useSession} from '@/runtime/SessionProvider';
import {PERMISSION_NAMES, type PermissionName} from '@/services/permissions';
import {showErrorToast} from '@/utils/toast';

import {type ItemText, PERMISSION_TEXT} from '../permissionText';

export interface ChecklistItem extends ItemText {
  state: 'on' | 'off' | 'unknown';
  fix?: Action;
}

const CONTACTS_TEXT: ItemText = {
  title: 'SOS contacts',
  description: 'The people who hear when you need help',
  icon: UsersIcon,
};

export function useChecklist(): ChecklistItem[] {
  return [useContactsItem(), ...usePermissionItems()];
}

function useContactsItem(): ChecklistItem {
  const navigation = useNavigation();
  const {data, isError, refetch} = useQuery(
    createSosContactsQuery(useSession()),
  );
  if (!data) {
    return {
      ...CONTACTS_TEXT,
      state: 'unknown',
      ...(isError && {
        description: "Couldn't check whether you have any",
        fix: {label: 'Retry', onPress: refetch},
      }),
    };
  }
  if (data.contactIds.length + data.externalContacts.length > 0) {
    return {...CONTACTS_TEXT, state: 'on'};
  }
  const fix = {label: 'Add', onPress: () => navigation.navigate('SosContacts')};
  return {...CONTACTS_TEXT, state: 'off', fix};
}

function usePermissionItems(): ChecklistItem[] {
  const session = useSession();
  const statuses = useAtomValue(permissionsAtom);
  const hasTrackers = useHasFeature('trackers');

  function createItem(name: PermissionName): ChecklistItem {
    const status = statuses[name];
    if (status === undefined || status === 'granted') {
      return {...PERMISSION_TEXT[name], state: status ? 'on' : 'unknown'};
    }
    const fix = {
      label: status === 'blocked' ? 'Settings' : 'Allow',
      onPress: () => requestPermission(session, name).catch(showErrorToast),
    };
    return {...PERMISSION_TEXT[name], state: 'off', fix};
  }

  return PERMISSION_NAMES.filter(name => statuses[name] !== 'unavailable')
    .filter(name => name !== 'bluetooth' || hasTrackers)
    .map(createItem);
}
