import os
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import load_workbook

from potli.catalog.transfer import sheets
from potli.catalog.transfer.errors import CatalogImportError
from tests.catalog_import.files import (
    build_row,
    build_second_row,
    build_table,
    import_file,
    import_invalid_file,
    save_csv,
    save_workbook,
)

TABLE = build_table(build_row(), build_second_row())


@pytest.mark.parametrize("save_table", [save_csv, save_workbook])
def test_file_at_the_row_limit_is_imported(monkeypatch, save_table):
    monkeypatch.setattr(sheets, "MAX_ROWS", 2)

    assert "Pieces: 2 added" in import_file(save_table(TABLE))


@pytest.mark.parametrize("save_table", [save_csv, save_workbook])
def test_file_over_the_row_limit_is_refused_before_its_first_row(monkeypatch, save_table):
    monkeypatch.setattr(sheets, "MAX_ROWS", 1)
    path = save_table(TABLE)

    with pytest.raises(CatalogImportError, match="more than 1 rows"):
        next(sheets.read_sheet(path))


def test_file_over_the_size_limit_is_refused():
    path = save_csv(TABLE)
    os.truncate(path, sheets.MAX_FILE_MEBIBYTES * 2**20 + 1)

    assert "The file is larger than 100 MiB" in import_invalid_file(path)


def test_workbook_over_the_unpacked_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(sheets, "MAX_UNPACKED_MEBIBYTES", 1)
    path = save_workbook(TABLE)
    with ZipFile(path, "a", ZIP_DEFLATED) as archive:
        archive.writestr("padding.xml", bytes(2**20))

    assert "The file unpacks to more than 1 MiB" in import_invalid_file(path)


@pytest.mark.parametrize("reference", ["XFD1048576", "BA2", "A400000"])
def test_out_of_range_value_in_a_workbook_is_refused(reference):
    path = save_workbook(TABLE)
    workbook = load_workbook(path)
    workbook.active[reference] = "stray"
    workbook.save(path)

    assert f"Cell {reference} is outside the range" in import_invalid_file(path)


def test_out_of_range_formatting_in_a_workbook_is_ignored():
    path = save_workbook(TABLE)
    workbook = load_workbook(path)
    workbook.active["XFD1048576"].number_format = "0.00"
    workbook.save(path)

    assert "Pieces: 2 added" in import_file(path)
