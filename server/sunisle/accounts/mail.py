from collections.abc import Awaitable, Callable

from fastapi_mail import MessageSchema

MailSender = Callable[[MessageSchema], Awaitable[None]]
