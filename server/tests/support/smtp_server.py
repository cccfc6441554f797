"""A real SMTP server on a loopback port."""

import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class Inbox:
    def __init__(self, port):
        self.port = port
        self.messages = []
        # The replies to the next DATA commands, in place of accepting their messages.
        self.error_replies = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd's hook.
        if self.error_replies:
            return self.error_replies.pop(0)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    inbox = Inbox(find_free_port())
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=30, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
