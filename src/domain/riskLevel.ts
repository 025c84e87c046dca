import type {Tone} from '@/constants/tones';

export interface RiskLevel {
  label: string;
  tone: Tone;
}

/** A null score means that there is no crime data, which is never shown as low risk. */
export function getRiskLevel(score: number | null): RiskLevel {
  if (score === null) {
    return {label: 'No data', tone: 'muted'};
  }
  if (score <= 3) {
    return {label: 'Low', tone: 'low'};
  }
  if (score <= 5) {
    return {label: 'Moderate', tone: 'moderate'};
  }
  return score === 6
    ? {label: 'Elevated', tone: 'elevated'}
    : {label: 'High', tone: 'danger'};
}
