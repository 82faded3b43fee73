import { Unreachable } from './api';

/** A command may or may not have been applied. Sending it again cannot apply it twice. */
export class OutcomeUnknown extends Unreachable {}

/** A command was not applied, because its unanswered attempt with other values had been. */
export class EarlierAttemptApplied extends Error {}
