import re
from io import BytesIO

from bs4 import BeautifulSoup
from PIL import Image

from sunisle.task_queue import DEFAULT_QUEUE
from sunisle.tasks import create_worker

PUBLIC_URL = "https://sunisle.example.com"
PASSWORD = "correct horse battery"
MARKUP = '"><script>alert(1)</script></textarea><img src=x onerror=alert(1)>'


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_texts(response, selector):
    return [element.get_text(strip=True) for element in parse_page(response).select(selector)]


def get_errors(response):
    return get_texts(response, ".field-error, [role=alert]")


def find_injected_elements(response):
    return parse_page(response).select("script:not([src]), [onerror]")


def encode_image(size, image_format="JPEG", mode="RGB", color="steelblue", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def read_form_values(form):
    values = {}
    for control in form.select("input[name], textarea[name], select[name]"):
        if control.find_parent("template") or control.get("type") in ("file", "checkbox"):
            continue
        if control.name == "select":
            control_value = (control.select_one("[selected]") or control.option)["value"]
        else:
            control_value = control.text if control.name == "textarea" else control.get("value", "")
        values[control["name"]] = control_value
    return values


class Browser:
    """Keeps cookies and submits forms with the values that their page holds."""

    def __init__(self, client):
        self.client = client
        client.base_url = PUBLIC_URL
        client.headers["Accept-Language"] = "en"

    def get(self, path, **options):
        return self.client.get(path, **options)

    def post(self, path, **options):
        """Sends only a valid CSRF token, as a form with one button does."""
        token = self.read_form("/account/login")["csrf_token"]
        return self.client.post(path, data={"csrf_token": token}, **options)

    def read_form(self, path):
        return read_form_values(parse_page(self.get(path)).select_one("main form"))

    def submit(self, path, values, **options):
        return self.client.post(path, data=self.read_form(path) | values, **options)

    def log_in(self, email, password=PASSWORD, **options):
        return self.submit("/account/login", {"email": email, "password": password}, **options)

    def register(self, email, password=PASSWORD, **values):
        return self.submit("/account/register", {"email": email, "password": password, **values})

    def create_key(self, name="Weather clock"):
        return get_texts(self.submit("/keys", {"name": name}), ".new-key pre")[0]

    @property
    def is_logged_in(self):
        return self.get("/account").url.path == "/account"


class Mailbox:
    """Runs the queued mail tasks in this process and collects their messages."""

    def __init__(self, context):
        self.messages = []
        self.worker = create_worker(context, self.store_message)
        with self.worker.connection() as connection, connection.SimpleQueue(DEFAULT_QUEUE) as queue:
            queue.clear()

    async def store_message(self, message):
        self.messages.append(message)

    def receive_messages(self):
        with self.worker.connection() as connection, connection.SimpleQueue(DEFAULT_QUEUE) as queue:
            while queue.qsize():
                task_message = queue.get_nowait()
                task_message.ack()
                self.worker.tasks[task_message.headers["task"]](**task_message.payload[1])
        return self.messages

    def get_latest_link(self):
        return re.search(r"https://\S+", self.receive_messages()[-1].body)[0]
