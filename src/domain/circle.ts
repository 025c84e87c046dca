import type {Circle, User} from '@/api/generated';

/** What happens to `circle` when `user` leaves it. */
export function describeDeparture(circle: Circle, user: User): string {
  const successor = circle.members.find(member => member.userId !== user.id);
  if (!successor) {
    return `You're the only one in ${circle.name}, so it will be deleted.`;
  }
  const membershipText =
    circle.ownerId === user.id
      ? `${successor.displayName} will become the owner of ${circle.name}.`
      : `You'll need an invite code to join ${circle.name} again.`;
  return user.familyPlan === 'none'
    ? membershipText
    : `${membershipText} Your plan covers the others for one more week.`;
}

export function formatInvitation({name, inviteCode}: Circle): string {
  return `Join ${name} on Porchlight. Enter the invite code ${inviteCode} in the app, or open porchlight://join/${inviteCode}`;
}

/** Extracts the code from a pasted invitation or link, and tidies a typed one. */
export function parseInviteCode(text: string): string {
  const code = text.match(/porchlight:\/\/join\/(\w+)/i)?.[1] ?? text;
  return code.replace(/[\s-]/g, '');
}
