import type {ScoreResult} from '@/api/generated';
import type {Tone} from '@/constants/tones';
import {getRiskLevel} from '@/domain/riskLevel';
import {findSevereWarning} from '@/domain/scoreText';

/** A low score is not drawn in green during a severe warning. */
export function getScoreTone(result: ScoreResult, nowMs: number): Tone {
  return findSevereWarning(result, nowMs)
    ? 'danger'
    : getRiskLevel(result.score).tone;
}
