from pathlib import Path

from potli.core.files import write_file_atomically


class FakeSmsSender:
    """Prints each message, and stores the newest per phone in a file that all processes share."""

    def __init__(self, storage_directory: Path) -> None:
        self.directory = storage_directory / "fake-sms"

    def send_sms(self, phone: str, text: str) -> None:
        write_file_atomically(self.directory / phone, text.encode())
        print(f"SMS to {phone}: {text}", flush=True)

    def find_newest_text(self, phone: str) -> str | None:
        path = self.directory / phone
        return path.read_text() if path.exists() else None
