import hmac

from potli.core.config import get_settings


def compute_keyed_hash(value: str) -> str:
    """Return an HMAC; a plain hash of a phone number or sign-in code is reversed by enumeration."""
    key = get_settings().hash_secret.get_secret_value()
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()
