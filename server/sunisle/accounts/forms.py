import unicodedata

from wtforms import EmailField, PasswordField
from wtforms.validators import Email, Length

from sunisle.website.forms import REQUIRED, PageForm, clean_text

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128


def normalize_email(value: str | None) -> str:
    """NFKC converts the full-width characters of a Chinese input method."""
    return unicodedata.normalize("NFKC", clean_text(value)).lower()


class EmailForm(PageForm):
    email = EmailField(
        "fields.email", [REQUIRED, Email("validation.email")], filters=[normalize_email]
    )


class NewPasswordForm(PageForm):
    password = PasswordField(
        "fields.password",
        [REQUIRED, Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, "validation.password_length")],
    )


class RegistrationForm(EmailForm, NewPasswordForm):
    pass


class LoginForm(EmailForm):
    password = PasswordField("fields.password", [REQUIRED])
