"""The `flask` command groups that operators use."""

import click

COMMAND_GROUPS: list[click.Group] = []
