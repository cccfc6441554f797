from tests.catalog_import.files import build_row, find_piece, import_rows
from tests.commands.runner import run_command, run_failing_command
from tests.factories import insert_look


def test_deactivate_hides_the_look():
    look = insert_look(look_code="PTY-001")

    run_command("catalog deactivate pty-001")

    assert not look.active


def test_activate_shows_the_look():
    look = insert_look(look_code="PTY-001", active=False)

    run_command("catalog activate PTY-001")

    assert look.active


def test_import_does_not_reactivate_a_look():
    import_rows(build_row())
    run_command("catalog deactivate PTY-001")

    import_rows(build_row(look_title="Moonlight"))

    assert not find_piece().look.active


def test_unknown_look_is_refused():
    assert "Look 'PTY-404' was not found" in run_failing_command("catalog deactivate PTY-404")
