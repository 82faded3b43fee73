import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { handle, type Handler } from '../../platform/http/handler';
import { deliveryRecord } from './deliveryRecord';
import {
  issueInvitation,
  openInvitations,
  revokeInvitation,
} from './invitations';
import { findCooperative, listCooperatives } from './reading';
import { registerCooperative, updateCooperative } from './register';
import { removeStaff, staffOf } from './staff';

export const cooperativeHandlers: Handler[] = [
  handle(cooperativeRoutes.mine, (context, { actor }) => ({
    ...findCooperative(context, actor.cooperativeId),
    deliveryRecord: deliveryRecord(context, actor.cooperativeId),
  })),
  handle(cooperativeRoutes.list, (context, { query }) =>
    listCooperatives(context, query),
  ),
  handle(cooperativeRoutes.register, (context, { actor, body }) =>
    registerCooperative(context, actor, body),
  ),
  handle(cooperativeRoutes.get, (context, { params }) => ({
    ...findCooperative(context, params.id),
    staff: staffOf(context, params.id),
    invitations: openInvitations(context, params.id),
  })),
  handle(cooperativeRoutes.update, (context, { actor, params, body }) =>
    updateCooperative(context, actor, params.id, body),
  ),
  handle(cooperativeRoutes.invite, (context, { actor, params }) =>
    issueInvitation(context, actor, params.id),
  ),
  handle(cooperativeRoutes.revokeInvitation, (context, { actor, params }) =>
    revokeInvitation(context, actor, params.id, params.invitationId),
  ),
  handle(cooperativeRoutes.removeStaff, (context, { actor, params }) =>
    removeStaff(context, actor, params.id, params.userId),
  ),
];
