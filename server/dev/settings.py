"""Settings that let the server run on a developer's computer without configuration."""

import os
from pathlib import Path
from typing import Any

from potli.core.config import Settings
from potli.core.database import parse_database_url

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_TEST_DATABASE_URL = "postgresql://localhost/potli_test"
DEFAULT_TEST_REDIS_URL = "redis://localhost:6379/1"

DEFAULT_SETTINGS: dict[str, Any] = {
    "database_url": "postgresql://localhost/potli_dev",
    "redis_url": "redis://localhost:6379/0",
    "storage_directory": SERVER_DIRECTORY / "var" / "dev",
    "trusted_proxy_count": 0,
    "token_secret": "development-only-token-secret-0123456789",
    "hash_secret": "development-only-hash-secret-0123456789",
    "city_name": "Bengaluru",
    "support_email": "help@potli.example",
    "seller_name": "Potli Kidswear Private Limited",
    "seller_address": "41, 100 Feet Road, Indiranagar, Bengaluru, Karnataka 560038",
    "seller_gstin": "29AAAAA0000A1Z5",
    "mail_server": "127.0.0.1",
    "mail_port": 8025,
    "mail_security": "none",
    "mail_sender": "app@potli.example",
    "code_resend_seconds": 0,
    "codes_per_phone_per_hour": 10_000,
    "codes_per_ip_per_hour": 100_000,
    "failed_codes_per_phone_per_day": 10_000,
}


def load_dev_settings() -> Settings:
    """Read the environment, and use `DEFAULT_SETTINGS` for what it does not set."""
    defaults = {
        name: value for name, value in DEFAULT_SETTINGS.items() if not os.environ.get(name.upper())
    }
    return Settings(**defaults)


def build_test_settings(database_suffix: str = "", **overrides: Any) -> Settings:
    """Return settings for the test database. DATABASE_URL is ignored, to protect its data."""
    url = parse_database_url(os.environ.get("TEST_DATABASE_URL", DEFAULT_TEST_DATABASE_URL))
    url = url.set(database=f"{url.database}{database_suffix}")
    test_settings: dict[str, Any] = {
        "database_url": url.render_as_string(hide_password=False),
        "redis_url": os.environ.get("TEST_REDIS_URL", DEFAULT_TEST_REDIS_URL),
    }
    return Settings(**(DEFAULT_SETTINGS | test_settings | overrides))
