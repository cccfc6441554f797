from celery import shared_task

from potli.core.jobs import process_rows
from potli.payments import payment_requests, reconciliation, refunds


@shared_task
def expire_payment_requests() -> None:
    process_rows(payment_requests.list_expired_request_ids(), payment_requests.record_expiry)


@shared_task
def reconcile_payments() -> None:
    process_rows(reconciliation.list_unsettled_attempt_ids(), reconciliation.reconcile_attempt)


@shared_task
def refund_payments() -> None:
    process_rows(refunds.list_refund_due_attempt_ids(), refunds.refund_attempt)
