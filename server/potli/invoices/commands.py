from datetime import date

import click

from potli.core.cli import CommandGroup
from potli.core.cli_types import MONTH
from potli.core.spreadsheets import write_csv
from potli.invoices.export import COLUMNS, generate_month_rows

commands = CommandGroup("invoices", help="Export invoice lines for the GST return.")


@commands.command("export")
@click.argument("month", type=MONTH)
def export_invoice_lines(month: date) -> None:
    """Print a month's invoice lines as CSV.

    MONTH, such as 2027-01, starts and ends at midnight in India. Amounts are in rupees.
    """
    with click.open_file("-", "w", encoding="utf-8") as output:
        write_csv(output, COLUMNS, generate_month_rows(month))
