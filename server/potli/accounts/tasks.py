from celery import shared_task

from potli.accounts.sessions import delete_expired_sessions
from potli.accounts.sign_in_codes import delete_expired_sign_in_codes
from potli.core.database import db
from potli.core.rate_limits import delete_expired_rate_limit_events


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_sign_in_codes()
    delete_expired_sessions()
    delete_expired_rate_limit_events()
    db.session.commit()
