import type {Instant} from '@/domain/formatTime';

/** The user's name for the hike, or "Morning hike". */
export function getHikeTitle(name: string, startedAt: Instant): string {
  const hour = new Date(startedAt).getHours();
  if (name !== '') {
    return name;
  }
  if (hour < 12) {
    return 'Morning hike';
  }
  return hour < 17 ? 'Afternoon hike' : 'Evening hike';
}
