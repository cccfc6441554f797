"""The current time, and business dates in the shop's time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Asia/Kolkata")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_business_date(get_now())


def get_business_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def build_business_datetime(business_date: date, time_of_day: time = time.min) -> datetime:
    return datetime.combine(business_date, time_of_day, BUSINESS_TIME_ZONE)
