import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status

from sunisle.push.messages import HeartbeatMessage, TokenMessage
from sunisle.push.service import Broadcaster, PushService

# React Native hides ping frames, so the app needs a message to detect a dead connection.
HEARTBEAT_INTERVAL_SECONDS = 25
SEND_TIMEOUT_SECONDS = 20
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
    """Return when the client disconnects, or stops reading for SEND_TIMEOUT_SECONDS."""
    with suppress(TimeoutError, WebSocketDisconnect):
        while True:
            document = await queue.get()
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.send_text(document)


async def discard_messages(websocket: WebSocket) -> None:
    """Return when the client disconnects or exceeds MAX_CLIENT_MESSAGE_LENGTH."""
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
    queue: asyncio.Queue[str] = asyncio.Queue()
    queue.put_nowait(TokenMessage(token=token).model_dump_json())
    push_service.on_message(queue.put_nowait)
    tasks = [
        asyncio.create_task(send_messages(websocket, queue)),
        asyncio.create_task(discard_messages(websocket)),
    ]
    try:
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        push_service.unregister()
        for task in tasks:
            task.cancel()
