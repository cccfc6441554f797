"""The server's settings. Each field is read from the environment variable of the same name."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar
from urllib.parse import urlsplit

from flask import current_app
from pydantic import (
    AfterValidator,
    Field,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"expected at least {MIN_SECRET_LENGTH} random characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret


def check_url(url: str) -> str:
    """Refuse a malformed URL here, because a client library's error would quote its password."""
    try:
        _port = urlsplit(url).port
    except ValueError:
        raise ValueError("expected a valid URL, with its password percent-encoded") from None
    return url


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]
EmailAddress = Annotated[str, Field(pattern=r"^[^@\s]+@[^@\s]+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True,
        hide_input_in_errors=True,
        str_strip_whitespace=True,
        str_min_length=1,
    )

    database_url: Annotated[
        str, Field(pattern=r"^postgres(ql)?(\+psycopg2)?://"), AfterValidator(check_url)
    ]
    redis_url: Annotated[str, Field(pattern=r"^rediss?://"), AfterValidator(check_url)]
    storage_directory: Annotated[Path, AfterValidator(Path.absolute)]
    trusted_proxy_count: NonNegativeInt

    token_secret: StrongSecret
    hash_secret: StrongSecret

    city_name: str
    support_email: EmailAddress
    seller_name: str
    seller_address: str
    # A GSTIN starts with a state code from 01 to 38.
    seller_gstin: Annotated[str, Field(pattern=r"^(0[1-9]|[12][0-9]|3[0-8])[A-Z0-9]{13}$")]

    mail_server: str
    mail_port: PositiveInt = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: EmailAddress

    code_resend_seconds: NonNegativeInt = 30
    codes_per_phone_per_hour: PositiveInt = 5
    codes_per_ip_per_hour: PositiveInt = 60
    failed_codes_per_phone_per_day: PositiveInt = 20

    @field_validator("mail_password")
    @classmethod
    def check_mail_credentials(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if bool(password) != bool(info.data.get("mail_username")):
            raise ValueError("expected both MAIL_USERNAME and MAIL_PASSWORD, or neither")
        return password


SettingsT = TypeVar("SettingsT", bound=Settings)


class SettingsError(Exception):
    """Stops start-up. After `SystemExit`, gunicorn would restart the worker without end."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment. The error names each invalid variable, and shows no value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    raise SettingsError("\n".join(["Missing or invalid environment variables:", *problems]))


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
