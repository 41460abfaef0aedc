import { approvalRequestSchema } from '@cavalcade/core/schemas/approval';
import { Router } from 'express';
import {
  acceptApprovalRequest,
  declineApprovalRequest,
  listApprovals,
  requestApproval,
  revokeApproval,
} from '../../services/approvals.js';
import { createRateLimit, createWriteHandler, getIdParameter } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

const APPROVAL_REQUEST_LIMIT = { name: 'approvalRequest', maxCount: 60, windowS: 3600 };

export function createApprovalsRouter(context) {
  const router = Router();

  router.get('/approvals', requireUser, async (request, response) => {
    response.json(await listApprovals(context, request.actor));
  });

  router.delete(
    '/approvals/:id',
    requireUser,
    createWriteHandler(context, (request) =>
      revokeApproval(context, request.actor, getIdParameter(request)),
    ),
  );

  router.post(
    '/approval-requests',
    requireUser,
    createRateLimit(context, APPROVAL_REQUEST_LIMIT),
    createWriteHandler(context, (request) =>
      requestApproval(context, request.actor, approvalRequestSchema.parse(request.body)),
    ),
  );

  router.post(
    '/approval-requests/:id/accept',
    requireUser,
    createWriteHandler(context, (request) =>
      acceptApprovalRequest(context, request.actor, getIdParameter(request)),
    ),
  );

  router.post(
    '/approval-requests/:id/decline',
    requireUser,
    createWriteHandler(context, (request) =>
      declineApprovalRequest(context, request.actor, getIdParameter(request)),
    ),
  );

  return router;
}
