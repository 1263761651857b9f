from sunisle.schemas import Schema


class Warning(Schema):
    id: str
