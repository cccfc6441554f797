"""Reads a PDF with poppler's command-line tools."""

import subprocess


def extract_pdf_text(document):
    """Return the text in reading order, with each run of whitespace as one space."""
    output = subprocess.check_output(["pdftotext", "-layout", "-", "-"], input=document)
    return " ".join(output.decode().split())


def list_pdf_fonts(document):
    return subprocess.check_output(["pdffonts", "-"], input=document).decode()
