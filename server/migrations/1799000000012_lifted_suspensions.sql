alter type report_status add value 'suspension_lifted';
alter type audit_action add value 'lift_suspension';
alter type notification_kind add value 'suspension_lifted';

-- Separate from decision_reason, which keeps the reason for the suspension.
alter table reports add column lift_reason text;
