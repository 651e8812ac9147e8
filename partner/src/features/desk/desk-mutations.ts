import type { SkipRequest } from '@chef-hire/core/bookings/schemas';
import type { PayoutInput } from '@chef-hire/core/earnings/earnings';
import type { MoveRequest } from '@chef-hire/core/engagements/moves';
import type { ActionInput } from '@chef-hire/core/operations/actions';
import type { ChefDecisionInput } from '@chef-hire/core/operations/chef-cases';
import type { MealWithdrawal } from '@chef-hire/core/operations/engagement-cases';
import type { RefundInput } from '@chef-hire/core/operations/refunds';
import type { ReviewDecisionInput } from '@chef-hire/core/operations/review-cases';
import { fetchClient, invalidatePaths } from '@chef-hire/kit/data';

function createRequest<Body>(
  id: string,
  body: Body,
): { params: { path: { id: string } }; body: Body } {
  return { params: { path: { id } }, body };
}

function refreshDesk(): Promise<void> {
  return invalidatePaths('/api/operator');
}

export function decideChef(id: string, input: ChefDecisionInput): Promise<void> {
  return fetchClient
    .POST('/api/operator/chefs/{id}/decisions', createRequest(id, input))
    .then(refreshDesk);
}

export function recordPayout({ chefId, ...payout }: PayoutInput): Promise<void> {
  return fetchClient
    .POST('/api/operator/chefs/{id}/payouts', createRequest(chefId, payout))
    .then(refreshDesk);
}

export function sendOperatorMove(id: string, input: MoveRequest): Promise<void> {
  return fetchClient
    .POST('/api/operator/engagements/{id}/moves', createRequest(id, input))
    .then(refreshDesk);
}

export function sendOperatorSkip(id: string, input: SkipRequest): Promise<void> {
  return fetchClient
    .POST('/api/operator/engagements/{id}/skips', createRequest(id, input))
    .then(refreshDesk);
}

export function refundEngagement(id: string, input: RefundInput): Promise<void> {
  return fetchClient
    .POST('/api/operator/engagements/{id}/refunds', createRequest(id, input))
    .then(refreshDesk);
}

export function retrySettlement(id: string, input: ActionInput): Promise<void> {
  return fetchClient
    .POST('/api/operator/engagements/{id}/settlement-retries', createRequest(id, input))
    .then(refreshDesk);
}

export function withdrawMeal(id: string, input: MealWithdrawal): Promise<void> {
  return fetchClient
    .POST('/api/operator/engagements/{id}/meal-withdrawals', createRequest(id, input))
    .then(refreshDesk);
}

export function resolveProblem(id: string, input: ActionInput): Promise<void> {
  return fetchClient
    .POST('/api/operator/problems/{id}/resolution', createRequest(id, input))
    .then(refreshDesk);
}

export function decideReview(id: string, input: ReviewDecisionInput): Promise<void> {
  return fetchClient
    .POST('/api/operator/reviews/{id}/decisions', createRequest(id, input))
    .then(refreshDesk);
}
