"""The server's settings. Each field is read from the environment variable of the same name."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, Field, NonNegativeInt, PositiveInt, SecretStr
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


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]
EmailAddress = Annotated[str, Field(pattern=r"^[^@\s]+@[^@\s]+$")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg2)?://")]
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")]
    storage_directory: Annotated[Path, AfterValidator(Path.absolute)]
    trusted_proxy_count: NonNegativeInt

    token_secret: StrongSecret
    hash_secret: StrongSecret

    city_name: str
    support_email: EmailAddress
    seller_name: str
    seller_address: str
    seller_gstin: Annotated[str, Field(pattern=r"^[0-9]{2}[A-Z0-9]{13}$")]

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


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
