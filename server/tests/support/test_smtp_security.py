import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from potli.support.mail import send_unsent_messages
from tests.support.smtp_server import run_smtp_server

# Each value of `mail_security` that encrypts, with the aiosmtpd option that serves it.
for_each_tls_mode = pytest.mark.parametrize(
    ("security", "server_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for the loopback address, with its key."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 "
        "-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    path.write_bytes(subprocess.check_output(command.split()))
    return path


@pytest.fixture
def server_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def trusted_server_context(server_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return server_context


@pytest.fixture
def send_message(settings, insert_help_message):
    """Sends one message to a new server, and returns whether it arrived."""

    def send_message(security, **server_options):
        insert_help_message()
        with run_smtp_server(**server_options) as inbox:
            settings.mail_port = inbox.port
            settings.mail_security = security
            send_unsent_messages()
        return len(inbox.messages) == 1

    return send_message


@for_each_tls_mode
def test_trusted_certificate_is_accepted(
    send_message, trusted_server_context, security, server_option
):
    assert send_message(security, **{server_option: trusted_server_context})


@for_each_tls_mode
def test_untrusted_certificate_is_refused(send_message, server_context, security, server_option):
    assert not send_message(security, **{server_option: server_context})


def test_starttls_does_not_fall_back_to_plain_text(send_message):
    assert not send_message("starttls")


def test_credentials_are_sent(send_message, trusted_server_context, settings):
    settings.mail_username = "potli"
    settings.mail_password = SecretStr("mail-password")

    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"potli", b"mail-password"), handled=False)

    assert send_message(
        "starttls",
        tls_context=trusted_server_context,
        auth_required=True,
        authenticator=check_credentials,
    )
