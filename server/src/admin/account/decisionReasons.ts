import { ERASED_REASON } from '@kwian/core/rules/members/decisionReasons';
import type { WriteContext } from '../../platform/context';
import { createNameMatcher } from './nameMatcher';

const PROFILE_REASON_COLUMNS = [
  'suspend_reason',
  'reject_reason',
  'change_reject_reason',
];

interface Decision {
  seq: number;
  action: string;
  /** The buyer or cooperative that the decision is about. */
  subjectId: string;
  note: string;
}

function eraseBuyerReason({ store }: WriteContext, decision: Decision): void {
  for (const column of PROFILE_REASON_COLUMNS) {
    store.run(
      `UPDATE buyer_profiles SET ${column} = ? WHERE user_id = ? AND ${column} = ?`,
      ERASED_REASON.en,
      decision.subjectId,
      decision.note,
    );
  }
}

/** The note is the cooperative's name followed by the reason. */
function eraseCooperativeReason(
  { store }: WriteContext,
  { subjectId, note }: Decision,
): void {
  store.run(
    'UPDATE cooperatives SET suspension_reason = ? WHERE id = ? AND instr(?, suspension_reason)',
    ERASED_REASON.en,
    subjectId,
    note,
  );
  store.run(
    `DELETE FROM notifications WHERE user_id IN (SELECT id FROM users WHERE cooperative_id = ?)
       AND type = 'cooperative_suspended' AND instr(?, facts ->> 'reason')`,
    subjectId,
    note,
  );
}

/**
 * Erases the reasons that name a buyer in decisions about other buyers and cooperatives.
 * The decisions stand. Requires a removed login.
 */
export function eraseDecisionReasons(
  context: WriteContext,
  buyerId: string,
): void {
  const { store } = context;
  const hasBuyerName = createNameMatcher(context, buyerId);
  const decisions = store.all<Decision>(
    `SELECT seq, action, coalesce(buyer_id, ref_id) AS subjectId, note FROM audit_log
     WHERE action IN ('buyer_rejected', 'change_rejected', 'buyer_suspended', 'buyer_reinstated', 'cooperative_suspended')
       AND note IS NOT NULL`,
  );
  for (const decision of decisions.filter(({ note }) => hasBuyerName(note))) {
    if (decision.action === 'cooperative_suspended')
      eraseCooperativeReason(context, decision);
    else eraseBuyerReason(context, decision);
    store.run('UPDATE audit_log SET note = NULL WHERE seq = ?', decision.seq);
  }
}
