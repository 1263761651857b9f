import email
import email.policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTP, SMTPConnectError

from sunisle.accounts.tasks import SEND_MAIL_TASK
from sunisle.config import ConfigurationError
from sunisle.tasks import create_worker

LINK = "https://sunisle.example.com/account/verify?token=abc"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.refusals = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.refusals:
            return self.refusals.pop()
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_handler(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("MAIL_SERVER", "127.0.0.1")
    monkeypatch.setenv("MAIL_PORT", str(unused_tcp_port))
    monkeypatch.setenv("MAIL_SECURITY", "none")
    monkeypatch.setenv("MAIL_FROM", "sunisle@example.com")
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def run_mail_task(context):
    task = create_worker(context).tasks[SEND_MAIL_TASK]
    arguments = {"kind": "VERIFICATION", "recipient": "new@example.com", "url": LINK}
    # `apply` runs the retries at once, in this process.
    return task.apply(kwargs=arguments | {"language": "zh-TW"})


def test_mail_is_delivered_over_smtp(context, smtp_handler):
    run_mail_task(context)

    [message] = smtp_handler.messages
    assert message["To"].addresses[0].addr_spec == "new@example.com"
    assert message["Subject"] == "請驗證你的晴嶼帳號"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_body_holds_the_link(context, smtp_handler, subtype):
    run_mail_task(context)

    assert LINK in smtp_handler.messages[0].get_body([subtype]).get_content()


@pytest.mark.parametrize(("refusal_count", "expected_message_count"), [(5, 1), (6, 0)])
def test_refused_mail_is_retried_five_times(
    context, smtp_handler, refusal_count, expected_message_count
):
    smtp_handler.refusals = ["451 Try again later"] * refusal_count

    run_mail_task(context)

    assert (smtp_handler.refusals, len(smtp_handler.messages)) == ([], expected_message_count)


def test_mail_is_retried_when_the_server_is_unreachable(context, smtp_handler, monkeypatch):
    connection_errors = [SMTPConnectError("Connection refused")]
    connect = SMTP.connect

    async def connect_after_errors(client):
        if connection_errors:
            raise connection_errors.pop()
        return await connect(client)

    monkeypatch.setattr(SMTP, "connect", connect_after_errors)

    run_mail_task(context)

    assert (connection_errors, len(smtp_handler.messages)) == ([], 1)


def test_missing_mail_settings_are_named(context):
    with pytest.raises(ConfigurationError, match="MAIL_SERVER and MAIL_FROM"):
        run_mail_task(context).get()
