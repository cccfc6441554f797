import pytest

from dev.app import create_dev_app
from dev.databases import drop_database, recreate_database
from dev.settings import build_test_settings
from potli.commands import COMMAND_GROUPS
from tests.commands.runner import run_command, run_failing_command

COMMANDS = {
    f"{group.name} {name}": command
    for group in COMMAND_GROUPS
    for name, command in group.commands.items()
}


@pytest.fixture
def app_without_schema():
    settings = build_test_settings(database_suffix="_without_schema")
    recreate_database(settings.database_url)
    yield create_dev_app(settings)
    drop_database(settings.database_url)


@pytest.mark.parametrize("command_line", COMMANDS)
def test_help_describes_the_command(command_line):
    summary = COMMANDS[command_line].help.splitlines()[0]

    assert summary in " ".join(run_command(f"{command_line} --help").split())


def test_database_error_is_reported_without_a_traceback():
    app = create_dev_app(build_test_settings(database_suffix="_missing"))

    with app.app_context():
        error = run_failing_command("riders list")

    assert error.startswith("Error: Database error:")


def test_missing_schema_is_reported_with_the_command_that_creates_it(app_without_schema):
    with app_without_schema.app_context():
        error = run_failing_command("riders list")

    assert "run `flask db upgrade`" in error
