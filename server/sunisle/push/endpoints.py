import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status

from sunisle.push.messages import HeartbeatMessage, TokenMessage
from sunisle.push.service import Broadcaster, PushService

# React Native hides ping frames, so the app needs a message to detect a dead connection.
HEARTBEAT_INTERVAL_SECONDS = 25
MAX_QUEUED_MESSAGE_COUNT = 16
MAX_CLIENT_MESSAGE_LENGTH = 1024


def get_broadcaster(app: FastAPI) -> Broadcaster:
    if not hasattr(app.state, "broadcaster"):
        app.state.broadcaster = Broadcaster()
    broadcaster: Broadcaster = app.state.broadcaster
    return broadcaster


@asynccontextmanager
async def run_heartbeat(app: FastAPI) -> AsyncIterator[None]:
    async def send_heartbeats() -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            get_broadcaster(app).broadcast(HeartbeatMessage())

    task = asyncio.create_task(send_heartbeats())
    yield
    task.cancel()


router = APIRouter(lifespan=run_heartbeat)


async def send_messages(websocket: WebSocket, queue: asyncio.Queue[str]) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await queue.get())


async def discard_messages(websocket: WebSocket) -> None:
    """Returns when the client disconnects or exceeds MAX_CLIENT_MESSAGE_LENGTH."""
    while (event := await websocket.receive())["type"] == "websocket.receive":
        if len(event.get("text") or event.get("bytes") or "") > MAX_CLIENT_MESSAGE_LENGTH:
            await websocket.close(status.WS_1009_MESSAGE_TOO_BIG)
            return


@router.websocket("/push/stream")
async def stream_warnings(websocket: WebSocket) -> None:
    await websocket.accept()
    push_service = PushService(get_broadcaster(websocket.app))
    token = push_service.register()
    if token is None:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return

    # Each connection has its own queue and sender, so a slow client delays only itself.
    queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
    sender = asyncio.create_task(send_messages(websocket, queue))
    receiver = asyncio.create_task(discard_messages(websocket))

    def enqueue_message(document: str) -> None:
        if queue.full():
            # The client has stopped reading. It fetches the list when it reconnects.
            sender.cancel()
        else:
            queue.put_nowait(document)

    enqueue_message(TokenMessage(token=token).model_dump_json())
    push_service.on_message(enqueue_message)
    try:
        await asyncio.wait((sender, receiver), return_when=asyncio.FIRST_COMPLETED)
    finally:
        push_service.unregister()
        sender.cancel()
        receiver.cancel()
