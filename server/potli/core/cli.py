"""What the operators' `flask` commands share."""

from typing import Any

import click
from flask.cli import AppGroup

from potli.core.errors import ApiError


class CommandGroup(AppGroup):
    """Prints a service's refusal as one line and exits with status 1."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
