import type {DisplayStatus, LocatedMember} from '@/domain/memberStatus';

/** The user or a circle member, as the map shows them. */
export interface Person {
  userId: string;
  name: string;
  isSelf: boolean;
  status: DisplayStatus;
  location?: LocatedMember;
}

export type LocatedPerson = Required<Person>;

export function isLocated(person: Person): person is LocatedPerson {
  return person.location !== undefined;
}
