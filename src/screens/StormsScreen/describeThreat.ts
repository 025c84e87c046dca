import type {CircleMember, StormFeature, StormReport} from '@/api/generated';
import {formatList} from '@/domain/formatText';
import {affectsFamily, formatTimeToHome, mustShelter} from '@/domain/storms';

interface Threat {
  headline: string;
  /** The time to Home, when "Shelter now" has taken the headline. */
  detail?: string;
  advice: string;
}

const OUTSIDE_THREATS: Record<StormFeature['kind'], Threat> = {
  cone: {
    headline: 'Near the forecast cone',
    advice:
      'Wind, rain and surge reach far beyond the cone, and the track can change.',
  },
  warning: {
    headline: 'Nearby',
    advice:
      "It doesn't cover Home or anyone you can see right now. That can change quickly.",
  },
};

/** Returns what `storm` means for the user `userId`, the most pressing fact first. */
export function describeThreat(
  storm: StormFeature,
  report: StormReport,
  userId: string,
  members: CircleMember[],
  nowMs: number,
): Threat {
  if (!affectsFamily(storm)) {
    return OUTSIDE_THREATS[storm.kind];
  }
  const {advice} = storm;
  const timeToHome = formatTimeToHome(storm, nowMs);
  const describeArrival = (subject: string) =>
    timeToHome === 'now'
      ? 'Near Home now'
      : `${subject} in about ${timeToHome}`;
  if (mustShelter(storm, report, userId)) {
    const detail = timeToHome ? describeArrival('Reaches Home') : undefined;
    return {headline: 'Shelter now', detail, advice};
  }
  const headline = timeToHome
    ? describeArrival('Home')
    : describeCoverage(storm, userId, members);
  return {headline, advice};
}

function describeCoverage(
  storm: StormFeature,
  userId: string,
  members: CircleMember[],
): string {
  const area = storm.track.length > 0 ? 'the path' : 'the alert area';
  if (storm.memberIdsInPath.includes(userId)) {
    return `You're in ${area}`;
  }
  const names = members
    .filter(member => storm.memberIdsInPath.includes(member.userId))
    .map(member => member.displayName);
  const subjects = storm.coversHome ? ['Home', ...names] : names;
  const verb = subjects.length > 1 ? 'are' : 'is';
  return `${formatList(subjects) || 'Someone'} ${verb} in ${area}`;
}
