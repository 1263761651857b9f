import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from sunisle.accounts.tasks import SEND_MAIL_TASK
from sunisle.config import ConfigurationError
from sunisle.tasks import create_worker

LINK = "https://sunisle.example.com/account/verify?token=abc"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_messages(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("MAIL_SERVER", "127.0.0.1")
    monkeypatch.setenv("MAIL_PORT", str(unused_tcp_port))
    monkeypatch.setenv("MAIL_SECURITY", "none")
    monkeypatch.setenv("MAIL_FROM", "sunisle@example.com")
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    yield controller.handler.messages
    controller.stop()


def run_mail_task(context):
    task = create_worker(context).tasks[SEND_MAIL_TASK]
    task(kind="VERIFICATION", recipient="new@example.com", url=LINK, language="zh-TW")


def test_mail_is_delivered_over_smtp(context, smtp_messages):
    run_mail_task(context)

    [message] = smtp_messages
    assert message["To"].addresses[0].addr_spec == "new@example.com"
    assert message["Subject"] == "請驗證你的晴嶼帳號"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_body_holds_the_link(context, smtp_messages, subtype):
    run_mail_task(context)

    assert LINK in smtp_messages[0].get_body([subtype]).get_content()


def test_missing_mail_settings_are_named(context):
    with pytest.raises(ConfigurationError, match="MAIL_SERVER and MAIL_FROM"):
        run_mail_task(context)
