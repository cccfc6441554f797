import csv
from pathlib import Path

import pytest

from potli.core.images import is_image_stored
from potli.core.media import get_media_directory
from tests.catalog_import.files import (
    build_row,
    find_piece,
    import_rows,
    list_media_files,
)
from tests.commands.runner import run_command
from tests.factories import insert_booking

EXPORT_PATH = Path("export.csv")


def export_rows():
    EXPORT_PATH.write_text(run_command("catalog export"), encoding="utf-8")
    with EXPORT_PATH.open(encoding="utf-8-sig") as file:
        return list(csv.DictReader(file))


def test_export_has_the_import_format():
    import_rows(build_row())
    piece = find_piece()

    expected_row = build_row(
        look_image=f"{piece.look.images[0]}-detail.webp",
        piece_image=f"{piece.image}-detail.webp",
        price_rupees="1299.00",
    )
    assert export_rows() == [{column: str(value) for column, value in expected_row.items()}]


def test_exported_stock_is_available_plus_reserved():
    import_rows(build_row(stock=5))
    insert_booking(pieces=[find_piece()])

    assert export_rows()[0]["stock"] == "6"


def test_exported_formula_is_escaped():
    import_rows(build_row(look_title="=1+1"))

    assert export_rows()[0]["look_title"] == "'=1+1"


@pytest.mark.parametrize(
    "cells",
    [
        {},
        {"price_rupees": "899.05"},
        {"look_title": "=1+1"},
        {"look_title": "'90s Denim"},
        {"piece_name": 'लहंगा; 24" flare'},
        {"sku": "000123"},
        {"sku": "8901234567890"},
    ],
    ids=str,
)
def test_importing_an_export_changes_nothing(cells):
    import_rows(build_row(**cells))
    insert_booking(pieces=[find_piece(build_row(**cells)["sku"])])
    media_files = list_media_files()
    export_rows()

    output = run_command(f"catalog import {EXPORT_PATH} --update-stock")

    assert output.splitlines() == [
        "Looks: 0 added, 0 updated, 1 unchanged.",
        "Pieces: 0 added, 0 updated, 1 unchanged.",
    ]
    assert list_media_files() == media_files


def test_export_can_be_imported_elsewhere_with_the_media_directory(settings, tmp_path):
    import_rows(build_row())
    export_rows()
    media_directory = get_media_directory()
    settings.storage_directory = tmp_path / "other-storage"

    run_command(f"catalog import {EXPORT_PATH} --images {media_directory}")

    assert is_image_stored(find_piece().image)
