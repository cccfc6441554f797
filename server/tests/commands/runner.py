import re
import shlex
from contextvars import Context

from flask import current_app

from potli.core.database import db


def invoke_command(command_line):
    """Run `flask <command_line>` with its own application context and database session."""
    # The commit also expires the test's objects, so they reload what the command changed.
    db.session.commit()
    runner = current_app.test_cli_runner()
    return Context().run(runner.invoke, args=shlex.split(command_line), catch_exceptions=False)


def run_command(command_line):
    """Assert that the command succeeds, and return its standard output."""
    result = invoke_command(command_line)
    assert result.exit_code == 0, result.output
    return result.stdout


def run_failing_command(command_line):
    """Assert that the command fails, and return its standard error."""
    result = invoke_command(command_line)
    assert result.exit_code != 0, result.output
    return result.stderr


def find_row(output, first_cell):
    """Return the cells of the table row that starts with `first_cell`, or None."""
    rows = (re.split(r" {2,}", line) for line in output.splitlines())
    return next((row for row in rows if row[0] == str(first_cell)), None)
