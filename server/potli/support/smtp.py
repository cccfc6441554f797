"""Flask-Mail's set-up."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail

from potli.core.config import get_settings

# Below the database's lock timeout, because a message's row is locked while it is sent.
TIMEOUT_SECONDS = 8


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.mail_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=TIMEOUT_SECONDS, context=tls_context)
        else:
            host = smtplib.SMTP(*address, timeout=TIMEOUT_SECONDS)
        if settings.mail_security == "starttls":
            host.starttls(context=tls_context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def init_mail(app: Flask) -> None:
    # With `app.testing`, Flask-Mail would report a message as sent without sending it.
    app.config["MAIL_SUPPRESS_SEND"] = False
    Mail(app)


def create_smtp_connection() -> SmtpConnection:
    return SmtpConnection(current_app.extensions["mail"])
