import re
import subprocess
import sys
import traceback

import pytest

from dev.processes import WAIT_TIMEOUT_SECONDS, find_free_port, start_process
from dev.settings import SERVER_DIRECTORY
from potli.adapters.config import ProductionSettings
from potli.core.config import SettingsError, load_settings
from tests.deployment.production import build_production_environment

FIELDS = {name.upper(): field for name, field in ProductionSettings.model_fields.items()}
REQUIRED_NAMES = {name for name, field in FIELDS.items() if field.is_required()}
EXAMPLE_TEXT = (SERVER_DIRECTORY / ".env.example").read_text()


@pytest.fixture
def environment(tmp_path):
    port = find_free_port()
    return build_production_environment(
        tmp_path, redis_port=port, smtp_port=port, gateway_port=port, sms_port=port
    )


@pytest.fixture
def get_settings_error(monkeypatch):
    """Loads the settings from the given variables alone, and returns the printed error."""

    def get_settings_error(environment):
        for name in FIELDS:
            monkeypatch.setenv(name, environment.get(name, ""))
        with pytest.raises(SettingsError) as error_info:
            load_settings(ProductionSettings)
        return "".join(traceback.format_exception(error_info.value))

    return get_settings_error


def find_reported_names(output):
    return set(re.findall(r"^  ([A-Z_]+): ", output, re.MULTILINE))


def test_empty_environment_reports_every_required_variable(get_settings_error, environment):
    expected_names = environment.keys() - {"MAIL_PORT", "MAIL_SECURITY"}

    assert find_reported_names(get_settings_error({})) == expected_names


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", "hunter2"),
        ("HASH_SECRET", "hunter2" * 10),
        ("HYPERSWITCH_API_KEY", "hunter2"),
        ("HYPERSWITCH_WEBHOOK_KEY", "hunter2"),
        ("HYPERSWITCH_URL", "hunter2"),
        ("DATABASE_URL", "mysql://potli:hunter2@localhost/potli"),
        ("DATABASE_URL", "postgresql://potli:hunter2/potli"),
        ("REDIS_URL", "redis://:hunter2#@localhost/0"),
        ("SMS_URL_TEMPLATE", "localhost/?password=hunter2&to={phone}&text={text}"),
        ("SMS_URL_TEMPLATE", "http://localhost/?password=hunter2&to={phone}"),
        ("SMS_URL_TEMPLATE", "http://localhost/?password={hunter2}&to={phone}&text={text}"),
        ("MAIL_PASSWORD", "hunter2"),
        ("TRUSTED_PROXY_COUNT", "hunter2"),
    ],
)
def test_invalid_variable_is_named_without_its_value(get_settings_error, environment, name, value):
    output = get_settings_error(environment | {name: value})

    assert find_reported_names(output) == {name}
    assert "hunter2" not in output


def test_gstin_of_an_unknown_state_is_refused(get_settings_error, environment):
    output = get_settings_error(environment | {"SELLER_GSTIN": "55AAAAA0000A1Z5"})

    assert find_reported_names(output) == {"SELLER_GSTIN"}


@pytest.mark.parametrize(
    "command",
    ["gunicorn wsgi:app --bind=127.0.0.1:0", "celery --app wsgi:celery worker", "flask db upgrade"],
)
def test_process_exits_and_names_the_missing_variable(environment, command):
    with start_process(
        [sys.executable, "-m", *command.split()],
        environment | {"TOKEN_SECRET": ""},
        subprocess.PIPE,
    ) as process:
        output, _ = process.communicate(timeout=WAIT_TIMEOUT_SECONDS)

    assert process.returncode != 0
    assert "TOKEN_SECRET: Field required" in output


def test_example_file_lists_each_required_variable_without_a_value():
    assert set(re.findall(r"^([A-Z_]+)=$", EXAMPLE_TEXT, re.MULTILINE)) == REQUIRED_NAMES


def test_example_file_lists_each_optional_variable_with_its_default():
    expected_defaults = {
        name: str(FIELDS[name].default or "") for name in FIELDS.keys() - REQUIRED_NAMES
    }

    assert dict(re.findall(r"^# ([A-Z_]+)=(.*)$", EXAMPLE_TEXT, re.MULTILINE)) == expected_defaults
