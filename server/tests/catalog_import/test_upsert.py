from pathlib import Path

import pytest
from PIL import Image

from potli.bookings.reservations import RESERVED_UNITS
from potli.catalog.transfer.errors import CatalogImportError
from potli.catalog.transfer.importing import import_catalog
from potli.core.images import is_image_stored
from tests.catalog_import.files import (
    build_row,
    build_second_row,
    build_table,
    find_piece,
    import_invalid_rows,
    import_rows,
    list_media_files,
    save_csv,
)
from tests.commands.runner import invoke_command


def test_import_creates_the_piece():
    import_rows(build_row())

    piece = find_piece()
    assert (piece.name, piece.fabric) == ("Tulle Skirt", "Tulle, cotton lining")
    assert (piece.size_code, piece.hsn_code) == ("3-4Y", "6211")
    assert (piece.price_paise, piece.stock) == (129_900, 5)


def test_import_creates_an_active_look():
    import_rows(build_row())

    look = find_piece().look
    assert (look.look_code, look.title) == ("PTY-001", "Stardust Twirl")
    assert (look.occasion_id, look.gender) == ("partywear", "girl")
    assert (look.age_min_months, look.age_max_months) == (24, 107)
    assert look.active


def test_import_stores_the_images():
    import_rows(build_row())

    piece = find_piece()
    assert is_image_stored(piece.image)
    assert is_image_stored(piece.look.images[0])
    assert piece.image != piece.look.images[0]


@pytest.mark.parametrize(
    ("cells", "attribute", "expected"),
    [
        ({"price_rupees": 999}, "price_paise", 99_900),
        ({"fabric": "Net"}, "fabric", "Net"),
        ({"hsn_code": "6209"}, "hsn_code", "6209"),
        ({"piece_name": "Net Skirt"}, "name", "Net Skirt"),
        ({"size": "5-6Y"}, "size_code", "5-6Y"),
    ],
)
def test_import_updates_the_piece_with_the_same_sku(cells, attribute, expected):
    import_rows(build_row())
    piece = find_piece()

    import_rows(build_row(**cells))

    assert getattr(piece, attribute) == expected


def test_import_updates_the_look_with_the_same_code():
    import_rows(build_row())
    look = find_piece().look

    import_rows(build_row(look_title="Moonlight", occasion="wedding", age_max_months=59))

    assert (look.title, look.occasion_id, look.age_max_months) == ("Moonlight", "wedding", 59)


def test_replaced_photo_gets_a_new_key():
    import_rows(build_row())
    previous_key = find_piece().image
    Image.new("RGB", (30, 40), "green").save("images/skirt.jpg")

    import_rows(build_row())

    assert find_piece().image != previous_key


def test_two_pieces_can_swap_sizes():
    import_rows(build_row(), build_second_row())

    import_rows(build_row(size="4-5Y"), build_second_row(size="3-4Y"))

    assert (find_piece("SKIRT-3").size_code, find_piece("SKIRT-4").size_code) == ("4-5Y", "3-4Y")


def test_piece_that_the_file_omits_is_kept():
    import_rows(build_row())

    import_rows(build_second_row(), options="--update-stock")

    assert find_piece().stock == 5


def test_summary_lists_the_changes():
    import_rows(build_row(), build_second_row())

    output = import_rows(
        build_row(price_rupees=999), build_second_row(), build_row(sku="SKIRT-5", size="5-6Y")
    )

    assert output.splitlines() == [
        "Piece SKIRT-3: price_rupees '1299.00' -> '999.00'",
        "Looks: 0 added, 0 updated, 1 unchanged.",
        "Pieces: 1 added, 1 updated, 1 unchanged.",
    ]


def test_progress_goes_to_standard_error():
    path = save_csv(build_table(build_row()))

    result = invoke_command(f"catalog import {path} --images images")

    assert result.stderr == "Reading catalog.csv\nProcessing image 1 of 2\nSaving\n"


def test_dry_run_prints_the_summary():
    output = import_rows(build_row(), options="--dry-run")

    assert "Pieces: 1 added" in output


def test_dry_run_writes_nothing():
    import_rows(build_row(), options="--dry-run")

    assert find_piece() is None
    assert list_media_files() == []


def test_one_invalid_row_prevents_every_change():
    import_invalid_rows(build_row(), build_second_row(stock="many"))

    assert find_piece() is None
    assert list_media_files() == []


def test_import_is_refused_while_another_runs(app):
    path = save_csv(build_table(build_row()))
    import_catalog(path, images_directory=Path("images"), reserved_units=RESERVED_UNITS)

    with app.app_context(), pytest.raises(CatalogImportError, match="Another import is running"):
        import_catalog(path, images_directory=Path("images"), reserved_units=RESERVED_UNITS)
