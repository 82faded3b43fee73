import {
  cooperativeRoutes,
  type Cooperative,
} from '@kwian/core/contract/members/cooperatives';
import type { QueryContext } from '../../platform/context';
import { getRevision } from '../../platform/database/revisions';
import { handle, type Handler } from '../../platform/http/handler';
import { getDeliveryRecord } from './deliveryRecord';
import {
  issueInvitation,
  openInvitations,
  reissueInvitation,
  revokeInvitation,
} from './invitations';
import { findCooperative, listCooperatives } from './reading';
import { registerCooperative, updateCooperative } from './register';
import { listStaff, removeStaff } from './staff';

const replayCooperative = (
  context: QueryContext,
  _call: unknown,
  id: string,
): Cooperative => findCooperative(context, id);

export const cooperativeHandlers: Handler[] = [
  handle(cooperativeRoutes.mine, (context, { actor }) => ({
    ...findCooperative(context, actor.cooperativeId),
    deliveryRecord: getDeliveryRecord(context, actor.cooperativeId),
  })),
  handle(cooperativeRoutes.list, (context, { query }) =>
    listCooperatives(context, query),
  ),
  handle(
    cooperativeRoutes.register,
    (context, { actor, body }) => registerCooperative(context, actor, body),
    replayCooperative,
  ),
  handle(cooperativeRoutes.get, (context, { params }) => ({
    ...findCooperative(context, params.id),
    revision: getRevision(context, params.id),
    staff: listStaff(context, params.id),
    invitations: openInvitations(context, params.id),
  })),
  handle(
    cooperativeRoutes.update,
    (context, { actor, params, body }) =>
      updateCooperative(context, actor, params.id, body),
    replayCooperative,
  ),
  handle(
    cooperativeRoutes.invite,
    (context, { actor, params }) => issueInvitation(context, actor, params.id),
    (context, { params }, id) => reissueInvitation(context, params.id, id),
  ),
  handle(cooperativeRoutes.revokeInvitation, (context, { actor, params }) =>
    revokeInvitation(context, actor, params.id, params.invitationId),
  ),
  handle(cooperativeRoutes.removeStaff, (context, { actor, params }) =>
    removeStaff(context, actor, params.id, params.userId),
  ),
];
