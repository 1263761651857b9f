from sunisle.context import Context


def seed_medical(context: Context) -> None:
    pass
