"""Command-line parameters that describe an account."""

from potli.accounts.schemas import Phone, ProfileName
from potli.core.cli_types import ValidatedType

PHONE = ValidatedType("phone", Phone)
PROFILE_NAME = ValidatedType("name", ProfileName)
