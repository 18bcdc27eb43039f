alter type notification_kind add value 'payment_succeeded';
alter type notification_kind add value 'payment_failed';
