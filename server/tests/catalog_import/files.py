"""Writes catalogue files to the working directory, and imports them."""

import csv
from pathlib import Path

from openpyxl import Workbook
from sqlalchemy import select

from potli.catalog.models import Piece
from potli.core.database import db
from potli.core.media import get_media_directory
from tests.commands.runner import run_command, run_failing_command

DEFAULT_ROW = {
    "look_code": "PTY-001",
    "look_title": "Stardust Twirl",
    "occasion": "partywear",
    "gender": "girl",
    "age_min_months": 24,
    "age_max_months": 107,
    "look_image": "look.jpg",
    "piece_name": "Tulle Skirt",
    "fabric": "Tulle, cotton lining",
    "piece_image": "skirt.jpg",
    "sku": "SKIRT-3",
    "size": "3-4Y",
    "price_rupees": 1299,
    "stock": 5,
    "hsn_code": "6211",
}


def build_row(**overrides):
    return DEFAULT_ROW | overrides


def build_second_row(**overrides):
    """The next size of the same garment."""
    return build_row(sku="SKIRT-4", size="4-5Y") | overrides


def build_table(*rows):
    return [list(rows[0]), *(list(row.values()) for row in rows)]


def save_csv(table, *, encoding="utf-8", **dialect):
    path = Path("catalog.csv")
    with path.open("w", encoding=encoding, newline="") as file:
        csv.writer(file, **dialect).writerows(table)
    return path


def save_workbook(*tables):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for table in tables:
        worksheet = workbook.create_sheet()
        for cells in table:
            worksheet.append(cells)
    workbook.save("catalog.xlsx")
    return Path("catalog.xlsx")


def import_file(path, options=""):
    return run_command(f"catalog import {path} --images images {options}")


def import_invalid_file(path, options=""):
    return run_failing_command(f"catalog import {path} --images images {options}")


def import_rows(*rows, options=""):
    return import_file(save_csv(build_table(*rows)), options)


def import_invalid_rows(*rows, options=""):
    return import_invalid_file(save_csv(build_table(*rows)), options)


def find_piece(sku=DEFAULT_ROW["sku"]):
    return db.session.scalar(select(Piece).filter_by(sku=sku))


def list_media_files():
    return sorted(get_media_directory().glob("*"))
