import { Refused, Unreachable } from '../../domain/api';
import {
  EarlierAttemptApplied,
  OutcomeUnknown,
} from '../../domain/commandErrors';
import { i18n } from './i18n';

/** What to tell the user about a failed call. A refusal shows as the server words it. */
export function errorMessage(error: unknown): string {
  if (error instanceof OutcomeUnknown)
    return i18n.t('common.error.outcomeUnknown');
  if (error instanceof EarlierAttemptApplied)
    return i18n.t('common.error.earlierAttemptApplied');
  if (error instanceof Refused) return error.message;
  return i18n.t(
    error instanceof Unreachable
      ? 'common.error.unreachable'
      : 'common.error.unexpected',
  );
}
