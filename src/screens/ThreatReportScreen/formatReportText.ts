import dayjs from 'dayjs';

import type {ThreatReport} from '@/api/generated';
import {formatTime} from '@/domain/formatTime';
import {getRiskLevel} from '@/domain/riskLevel';
import {
  describeAlertFactor,
  describeCrimeFactor,
  describeCrimeSource,
  NO_CRIME_DATA_TEXT,
} from '@/domain/scoreText';

import {groupRareTypes} from './groupRareTypes';

/** The report as a message. It names its date, since it can be read days later. */
export function formatReportText(
  placeName: string,
  {score: result, incidentsByType}: ThreatReport,
  nowMs: number,
): string {
  const source = describeCrimeSource(result, nowMs);
  const crimeLines = source
    ? [
        `Worry Score ${result.score} of 10 (${getRiskLevel(result.score).label})`,
        describeCrimeFactor(result),
        ...groupRareTypes(incidentsByType).map(
          ({type, count}) => `• ${type}: ${count}`,
        ),
        source.text,
      ]
    : [NO_CRIME_DATA_TEXT];
  return [
    `Porchlight threat report: ${placeName}`,
    `${dayjs(result.at).format('ddd, MMM D')} at ${formatTime(result.at)}`,
    `Live alerts: ${describeAlertFactor(result, nowMs)}`,
    '',
    ...crimeLines,
    '',
    'What would help',
    ...result.advice.map(line => `• ${line}`),
  ].join('\n');
}
