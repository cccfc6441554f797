import re
from pathlib import Path

import pytest

from tests.catalog_import.files import (
    build_row,
    build_second_row,
    build_table,
    import_invalid_file,
    import_invalid_rows,
    import_rows,
    save_csv,
    save_workbook,
)
from tests.commands.runner import run_failing_command


@pytest.mark.parametrize(
    ("column", "value", "reason"),
    [
        ("look_code", "", "expected a value"),
        ("look_title", "#REF!", "the cell's formula failed"),
        ("occasion", "picnic", "expected one of everyday, birthday"),
        ("gender", "both", "expected one of boy, girl, any"),
        ("age_min_months", "120", "expected at most age_max_months (107)"),
        ("piece_name", "Skirt\x00", "expected a string without control characters"),
        ("piece_image", "skirt\x00.jpg", "expected a file name without control characters"),
        ("piece_image", "absent.jpg", "the file cannot be read (No such file or directory)"),
        ("sku", "X" * 65, "expected at most 64 characters"),
        ("sku", "8.90123E+12", "the spreadsheet rounded it"),
        ("size", "XL", "expected one of 0-3M, 3-6M"),
        ("size", "24", "expected one of 0-3M, 3-6M"),
        ("price_rupees", "0.99", "expected a price from 1 to"),
        ("price_rupees", "99999999999", "expected a price from 1 to"),
        ("price_rupees", "1.299", "expected rupees such as"),
        ("price_rupees", "449,50", "expected rupees such as"),
        ("price_rupees", "$20", "expected rupees such as"),
        ("stock", "-1", "expected a whole number"),
        ("stock", "2.5", "expected a whole number"),
        ("stock", "3000000000", "expected a whole number"),
        ("hsn_code", "621", "expected 4, 6 or 8 digits"),
    ],
)
def test_invalid_cell_is_reported_with_row_column_and_value(column, value, reason):
    output = import_invalid_rows(build_row(**{column: value}))

    assert f"Row 2, column {column}, value {value!r}: {reason}" in output


def test_every_invalid_row_is_reported_in_order():
    output = import_invalid_rows(
        build_row(piece_image="absent.jpg"),
        build_second_row(),
        build_row(sku="SKIRT-5", size="5-6Y", gender="boy"),
        build_row(sku="SKIRT-6", size="6-7Y", stock="many"),
    )

    assert re.findall(r"Row (\d+), column (\w+)", output) == [
        ("2", "piece_image"),
        ("4", "gender"),
        ("5", "stock"),
    ]


@pytest.mark.parametrize("save_table", [save_csv, save_workbook])
def test_row_number_counts_title_and_empty_rows(save_table):
    header, cells = build_table(build_row(stock="many"))

    output = import_invalid_file(save_table([[], ["Winter catalogue"], header, [], cells]))

    assert "Row 5, column stock" in output


def test_rows_of_a_look_must_agree():
    output = import_invalid_rows(build_row(), build_second_row(look_title="Moonlight"))

    assert "Row 3, column look_title, value 'Moonlight': row 2 has 'Stardust Twirl'" in output


def test_duplicate_sku_is_refused():
    output = import_invalid_rows(build_row(), build_second_row(sku="skirt-3"))

    assert "Row 3, column sku, value 'SKIRT-3': row 2 has the same SKU" in output


def test_garment_cannot_have_a_size_twice():
    output = import_invalid_rows(build_row(), build_second_row(size="3-4Y"))

    assert "Row 3, column size, value '3-4Y': row 2 already has this size" in output


def test_garment_cannot_mix_shoe_and_clothing_sizes():
    output = import_invalid_rows(build_row(), build_second_row(size="EU24"))

    assert "Row 3, column size, value 'EU24': 'Tulle Skirt' cannot mix" in output


def test_new_sku_cannot_take_the_size_of_a_stored_piece():
    import_rows(build_row())

    output = import_invalid_rows(build_row(sku="SKIRT-NEW"))

    assert "the stored SKU SKIRT-3 already has this size" in output


def test_sku_of_another_look_is_refused():
    import_rows(build_row())

    output = import_invalid_rows(build_row(look_code="PTY-002"))

    assert "Row 2, column sku, value 'SKIRT-3': the SKU belongs to look PTY-001" in output


def test_cell_beyond_the_header_is_refused():
    header, cells = build_table(build_row())

    output = import_invalid_file(save_csv([header, [*cells, "extra"]]))

    assert "Row 2, column 16, value 'extra': the column has no header" in output


@pytest.mark.parametrize("file_name", ["../outside.jpg", "{directory}/outside.jpg", "link.jpg"])
def test_image_outside_the_directory_is_refused(tmp_path, file_name):
    Path("images/skirt.jpg").rename("outside.jpg")
    Path("images/link.jpg").symlink_to("../outside.jpg")

    output = import_invalid_rows(build_row(piece_image=file_name.format(directory=tmp_path)))

    assert "the path is outside the images directory" in output


@pytest.mark.parametrize("options", ["", "--dry-run"])
def test_truncated_image_is_reported_with_its_row(options):
    path = Path("images/skirt.jpg")
    path.write_bytes(path.read_bytes()[:-20])

    output = import_invalid_rows(build_row(), options=options)

    assert "Row 2, column piece_image, value 'skirt.jpg': the image is corrupt" in output


def test_new_photo_requires_the_images_option():
    path = save_csv(build_table(build_row()))

    output = run_failing_command(f"catalog import {path}")

    assert "Image 'look.jpg' is not stored; pass --images" in output
