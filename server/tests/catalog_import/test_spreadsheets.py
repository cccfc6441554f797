from datetime import date
from decimal import Decimal
from io import StringIO

import pytest

from potli.core.spreadsheets import escape_text, unescape_text, write_csv

FORMULAS = ["=1+1", "+91", "-2+3", "@SUM(A1)", " =1", "\tname"]
NUMBERS_AND_DATES = ["007", "8901234567890", "1E5", "1.50", "3-4", "MAR-01"]
PLAIN_TEXTS = ["Tulle Skirt", "6211", "3-4Y", "INV/26-27/000001", "'90s Denim", "May", ""]


@pytest.mark.parametrize("text", FORMULAS + NUMBERS_AND_DATES)
def test_text_that_a_spreadsheet_would_alter_is_escaped(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", PLAIN_TEXTS)
def test_plain_text_is_not_escaped(text):
    assert escape_text(text) == text


@pytest.mark.parametrize("text", ["=1+1", "'=1+1", "''007", "'90s Denim", "'"])
def test_unescape_restores_the_text(text):
    assert unescape_text(escape_text(text)) == text


def test_writer_escapes_only_strings():
    output = StringIO()

    write_csv(output, ["text", "amount", "date"], [["-5", Decimal("-5.00"), date(2026, 4, 3)]])

    assert output.getvalue() == "\ufefftext,amount,date\r\n'-5,-5.00,2026-04-03\r\n"
