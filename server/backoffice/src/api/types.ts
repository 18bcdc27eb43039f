import type { components, operations } from '../generated/schema';

export type Schemas = components['schemas'];
export type CaseKind = keyof Schemas['WaitingCounts'];
export type Case = Schemas['VerificationCase' | 'DisputeCase' | 'ReportCase'];
export type DecisionAction = Case['allowedActions'][number];

export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

export interface Decision<Action extends DecisionAction> {
  action: Action;
  reason: string;
}
