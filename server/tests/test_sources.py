from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest

from sunisle.sources import SourceError, read_source


@pytest.fixture(params=["file", "url"])
def directory_source(request, tmp_path):
    (tmp_path / "data.json").write_bytes(b"12345")
    if request.param == "file":
        yield str(tmp_path)
        return
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_source_at_the_size_limit_is_read(directory_source):
    assert read_source(f"{directory_source}/data.json", max_bytes=5) == b"12345"


def test_source_over_the_size_limit_is_refused(directory_source):
    with pytest.raises(SourceError, match="exceeds the limit of 4 bytes"):
        read_source(f"{directory_source}/data.json", max_bytes=4)


def test_missing_source_is_named_in_the_error(directory_source):
    with pytest.raises(SourceError, match=r"cannot read .*missing\.json"):
        read_source(f"{directory_source}/missing.json", max_bytes=5)
