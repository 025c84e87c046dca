import {useQuery} from '@tanstack/react-query';

import {createSosContactsQuery} from '@/api/sos';
import {useSession} from '@/runtime/SessionProvider';

import {useCircleMembers} from './useCircle';

export interface SosContact {
  id: string;
  name: string;
  phone: string;
  /** False for an external contact without an email address, whom only a text can reach. */
  isAlertable: boolean;
}

/** Circle and external contacts alike. Undefined until they have loaded once. */
export function useSosContacts(): SosContact[] | undefined {
  const members = useCircleMembers();
  const query = createSosContactsQuery(useSession());
  const {data} = useQuery({...query, refetchOnMount: false});
  if (!data) {
    return undefined;
  }
  const memberContacts = members
    .filter(member => data.contactIds.includes(member.userId))
    .map(({userId, displayName, phone}) => ({
      id: userId,
      name: displayName,
      phone,
      isAlertable: true,
    }));
  const externalContacts = data.externalContacts.map(contact => ({
    ...contact,
    isAlertable: contact.email !== '',
  }));
  return [...memberContacts, ...externalContacts];
}
