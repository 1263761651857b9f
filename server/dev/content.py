from sunisle.context import Context


def seed_content(context: Context) -> None:
    pass
