"""Files as spreadsheets save them and as people type them."""

import csv
from datetime import date
from pathlib import Path

import pytest

from tests.catalog_import.files import (
    build_row,
    build_second_row,
    build_table,
    find_piece,
    import_file,
    import_invalid_file,
    import_rows,
    save_csv,
    save_workbook,
)

TABLE = build_table(build_row(), build_second_row())
HEADER, FIRST_CELLS, SECOND_CELLS = TABLE

LAYOUTS = {
    "clean": TABLE,
    "header case": [[name.replace("_", " ").title() for name in HEADER], *TABLE[1:]],
    "column order": [cells[::-1] for cells in TABLE],
    "extra column": [["notes", *cells] for cells in TABLE],
    "empty rows": [HEADER, [], FIRST_CELLS, [""] * len(HEADER), SECOND_CELLS, [" "]],
    "title above the header": [["Winter catalogue, final"], [], *TABLE],
    "empty margins": [[], [], *([None, *cells] for cells in TABLE)],
    "padded cells": [[f" {cell}\u00a0" for cell in cells] for cells in TABLE],
}


def assert_clean_file_changes_nothing(table):
    assert import_file(save_csv(table)).splitlines() == [
        "Looks: 0 added, 0 updated, 1 unchanged.",
        f"Pieces: 0 added, 0 updated, {len(table) - 1} unchanged.",
    ]


@pytest.mark.parametrize("save_table", [save_csv, save_workbook])
@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_gives_the_same_catalogue(layout, save_table):
    import_file(save_table(LAYOUTS[layout]))

    assert_clean_file_changes_nothing(TABLE)


@pytest.mark.parametrize(
    "options",
    [
        {"encoding": "utf-8-sig"},
        {"delimiter": ";"},
        {"delimiter": ";", "quoting": csv.QUOTE_ALL},
        {"delimiter": "\t"},
        {"lineterminator": "\n"},
        {"lineterminator": "\r"},
    ],
    ids=str,
)
def test_csv_dialect_gives_the_same_catalogue(options):
    import_file(save_csv(TABLE, **options))

    assert_clean_file_changes_nothing(TABLE)


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("price_rupees", "₹1,299"),
        ("price_rupees", "Rs. 1,299.00"),
        ("price_rupees", "1299/-"),
        ("size", "3-4y"),
        ("size", "3 \u2013 4 years"),
        ("stock", "5.0"),
        ("hsn_code", "6211.0"),
        ("occasion", "Party Wear"),
        ("look_code", "pty-001"),
        ("piece_image", ".\\skirt.jpg"),
    ],
)
def test_spelling_gives_the_same_catalogue(column, value):
    import_rows(build_row(**{column: value}))

    assert_clean_file_changes_nothing(build_table(build_row()))


def test_price_may_have_indian_grouping_and_paise():
    import_rows(build_row(price_rupees="₹1,23,456.5"))

    assert find_piece().price_paise == 12_345_650


def test_calculated_price_is_read_as_the_spreadsheet_shows_it():
    import_file(save_workbook(build_table(build_row(price_rupees=899 * 1.1))))

    assert find_piece().price_paise == 98_890


@pytest.mark.parametrize(
    ("save_table", "size"),
    [
        (save_csv, "03-Apr"),
        (save_csv, "Dec-18"),
        (save_csv, "3/4/2026"),
        (save_workbook, date(2026, 4, 3)),
    ],
)
def test_size_turned_into_a_date_names_the_cause(save_table, size):
    output = import_invalid_file(save_table(build_table(build_row(size=size))))

    assert f"Row 2, column size, value '{size}" in output
    assert "the spreadsheet turned it into a date" in output


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_names_the_cause(encoding):
    path = save_csv(build_table(build_row(fabric="Appliqué")), encoding=encoding)

    assert "save it as 'CSV UTF-8'" in import_invalid_file(path)


def test_unclosed_quote_does_not_drop_the_following_rows():
    path = save_csv(build_table(build_row(notes="new"), build_second_row(notes="")))
    path.write_text(path.read_text().replace("new", '"new'))

    assert "Row 2 is not valid CSV" in import_invalid_file(path)


def test_formula_error_in_a_workbook_names_the_cause():
    output = import_invalid_file(save_workbook(build_table(build_row(fabric="#N/A"))))

    assert "Row 2, column fabric, value '#N/A': the cell's formula failed" in output


def test_numeric_sku_in_a_workbook_keeps_its_digits():
    import_file(save_workbook(build_table(build_row(sku=8901234567890))))

    assert find_piece("8901234567890")


def test_catalogue_may_be_on_a_later_sheet():
    import_file(save_workbook([["Instructions"]], [], TABLE))

    assert_clean_file_changes_nothing(TABLE)


def test_two_catalogue_sheets_are_refused():
    assert "each have a catalogue header" in import_invalid_file(save_workbook(TABLE, TABLE))


def test_csv_renamed_to_xlsx_names_the_cause():
    path = save_csv(TABLE).rename(Path("catalog.xlsx"))

    assert "is not an .xlsx workbook" in import_invalid_file(path)


@pytest.mark.parametrize(
    ("table", "message"),
    [
        ([], "The first 20 rows have no header"),
        ([HEADER], "The file has no rows below its header"),
        ([cells[:-2] for cells in TABLE], "The header lacks these columns: stock, hsn_code"),
        ([[*HEADER, "Stock"], FIRST_CELLS], "The header repeats these columns: stock"),
    ],
)
def test_unusable_table_names_the_cause(table, message):
    assert message in import_invalid_file(save_csv(table))
