"""One-time codes that prove possession of a phone."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete

from potli.accounts.models import SignInCode
from potli.core.clock import get_now
from potli.core.config import get_settings
from potli.core.database import db
from potli.core.errors import ErrorCode, UnauthorizedError
from potli.core.hashing import compute_keyed_hash
from potli.core.protocols import get_adapters
from potli.core.rate_limits import RateLimit, check_rate_limit, record_rate_limit_event

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 5
MAX_FAILED_ATTEMPTS = 5


def send_sign_in_code(phone: str, ip_address: str) -> None:
    """Replace the phone's code and send it. Commits, so that no lock is held while sending."""
    send_limits = build_send_limits(phone, ip_address)
    # A phone at its failure limit could not use the code. That limit's lock also keeps a
    # concurrent consume_sign_in_code from reading the code while it is replaced.
    check_rate_limit(build_failure_limit(phone), *send_limits)
    for limit in send_limits:
        record_rate_limit_event(limit)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    delete_sign_in_code(phone)
    db.session.add(
        SignInCode(
            phone_hash=compute_keyed_hash(phone),
            code_hash=hash_code(phone, code),
            failed_attempt_count=0,
            expires_at=get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    db.session.commit()
    get_adapters().sms_sender.send_sms(
        phone,
        f"{code} is your Potli sign-in code. "
        f"It works for {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.",
    )


def build_send_limits(phone: str, ip_address: str) -> list[RateLimit]:
    settings = get_settings()
    hour = timedelta(hours=1)
    return [
        RateLimit("codes_per_phone", phone, settings.codes_per_phone_per_hour, hour),
        RateLimit("codes_per_ip", ip_address, settings.codes_per_ip_per_hour, hour),
        RateLimit("code_resend", phone, 1, timedelta(seconds=settings.code_resend_seconds)),
    ]


def build_failure_limit(phone: str) -> RateLimit:
    max_failures = get_settings().failed_codes_per_phone_per_day
    return RateLimit("failed_codes", phone, max_failures, timedelta(days=1))


def consume_sign_in_code(phone: str, code: str) -> None:
    """Delete the phone's code if it equals `code`; otherwise raise `UnauthorizedError`."""
    failure_limit = build_failure_limit(phone)
    check_rate_limit(failure_limit)

    stored_code = db.session.get(SignInCode, compute_keyed_hash(phone), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_now()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise UnauthorizedError(ErrorCode.CODE_EXPIRED, "The phone has no valid code.")

    if not hmac.compare_digest(stored_code.code_hash, hash_code(phone, code)):
        stored_code.failed_attempt_count += 1
        record_rate_limit_event(failure_limit)
        # Without this commit, the exception would roll both counts back.
        db.session.commit()
        raise UnauthorizedError(ErrorCode.CODE_INCORRECT, "The code does not match.")

    db.session.delete(stored_code)


def hash_code(phone: str, code: str) -> str:
    return compute_keyed_hash(f"{phone}:{code}")


def delete_sign_in_code(phone: str) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.phone_hash == compute_keyed_hash(phone)))


def delete_expired_sign_in_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < get_now()))
