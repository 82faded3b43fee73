import { cooperativeRoutes } from '@kwian/core/contract/cooperatives';
import { handle, type Handler } from '../http/handler';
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
  handle(cooperativeRoutes.mine, (market, { actor }) => ({
    ...findCooperative(market, actor.cooperativeId),
    deliveryRecord: deliveryRecord(market, actor.cooperativeId),
  })),
  handle(cooperativeRoutes.list, (market, { query }) =>
    listCooperatives(market, query),
  ),
  handle(cooperativeRoutes.register, (market, { actor, body }) =>
    registerCooperative(market, actor, body),
  ),
  handle(cooperativeRoutes.get, (market, { params }) => ({
    ...findCooperative(market, params.id),
    staff: staffOf(market, params.id),
    invitations: openInvitations(market, params.id),
  })),
  handle(cooperativeRoutes.update, (market, { actor, params, body }) =>
    updateCooperative(market, actor, params.id, body),
  ),
  handle(cooperativeRoutes.invite, (market, { actor, params }) =>
    issueInvitation(market, actor, params.id),
  ),
  handle(cooperativeRoutes.revokeInvitation, (market, { actor, params }) =>
    revokeInvitation(market, actor, params.id, params.invitationId),
  ),
  handle(cooperativeRoutes.removeStaff, (market, { actor, params }) =>
    removeStaff(market, actor, params.id, params.userId),
  ),
];
