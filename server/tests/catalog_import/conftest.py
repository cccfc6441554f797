from pathlib import Path

import pytest
from PIL import Image


@pytest.fixture(autouse=True)
def working_directory(tmp_path, monkeypatch, settings):
    """Each test has its own storage, and a working directory with two photos in `images`."""
    monkeypatch.chdir(tmp_path)
    settings.storage_directory = tmp_path / "storage"
    Path("images").mkdir()
    Image.new("RGB", (30, 40), "red").save("images/look.jpg")
    Image.new("RGB", (30, 40), "blue").save("images/skirt.jpg")
