"""The refusals that services raise. The app maps each `ErrorCode` to the user's words."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    UNAUTHENTICATED = auto()
    WRONG_ROLE = auto()
    ACCOUNT_DEACTIVATED = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    SMS_UNAVAILABLE = auto()
    CONSENT_REQUIRED = auto()

    REFERRAL_CODE_UNKNOWN = auto()
    REFERRAL_CODE_OWN = auto()
    REFERRAL_AFTER_REJOINING = auto()

    BAG_VERSION_STALE = auto()
    BAG_EMPTY = auto()
    PIECES_SOLD_OUT = auto()
    ADDRESS_NOT_SERVED = auto()
    SLOT_FULL = auto()
    SLOT_UNAVAILABLE = auto()
    OFFER_UNKNOWN = auto()
    OFFER_EXPIRED = auto()
    OFFER_REQUIRES_PARTY_LOOK = auto()
    OPEN_BOOKING_EXISTS = auto()
    BOOKING_NOT_CANCELLABLE = auto()
    BOOKING_STATUS_CONFLICT = auto()

    ITEMS_UNMARKED = auto()
    NOTHING_KEPT = auto()
    WRONG_BOOKING = auto()
    ALREADY_PAID = auto()
    PAYMENT_REQUEST_EXPIRED = auto()
    PAYMENT_PENDING = auto()
    GATEWAY_UNAVAILABLE = auto()

    ITEM_NOT_RETURNED = auto()
    INSUFFICIENT_GEMS = auto()
    GIFT_SOLD_OUT = auto()


class ApiError(Exception):
    status: HTTPStatus

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, entity_name: str, key: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{entity_name} '{key}' was not found.")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status = HTTPStatus.GONE


class UnprocessableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"Rate limit '{limit_name}' is exceeded; retry after {retry_after_seconds} s.",
        )
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
