import { match, P } from 'ts-pattern';
import type { Approval, ApprovalState } from './Approval';

/** Returns the approval in `nextState`. No state is reachable twice, so it permits one action. */
export function transitionApproval(approval: Approval, nextState: ApprovalState): Approval {
  const isPermitted = match([approval.state, nextState])
    .with(['pending', P.union('approved', 'declined', 'expired', 'withdrawn')], () => true)
    .with(['approved', P.union('executing', 'expired', 'withdrawn')], () => true)
    .with(['executing', P.union('executed', 'invalidated', 'outcome_unknown')], () => true)
    .otherwise(() => false);
  if (!isPermitted) {
    throw new Error(`Approval ${approval.id} cannot move from ${approval.state} to ${nextState}`);
  }
  return { ...approval, state: nextState };
}

/** Returns the approval in the final state that is true once its run has ended. */
export function closeApproval(approval: Approval): Approval {
  return match(approval.state)
    .with('pending', 'approved', () => transitionApproval(approval, 'withdrawn'))
    .with('executing', () => transitionApproval(approval, 'outcome_unknown'))
    .otherwise(() => approval);
}
