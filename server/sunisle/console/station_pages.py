from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from sunisle.console.editing import RecordEditor, RecordId, RequestEditor, create_console_router
from sunisle.console.forms import StationForm
from sunisle.content.illustrations import get_panorama_path, get_picture_path
from sunisle.content.models import Station
from sunisle.dependencies import RequestSession
from sunisle.website.rendering import render_page
from sunisle.website.routing import ErrorPage, PageError

router = create_console_router()


async def load_station(session: RequestSession, station_id: RecordId) -> Station:
    station = await session.get(
        Station, station_id, options=[selectinload(Station.activities)], with_for_update=True
    )
    if station is None:
        raise PageError(ErrorPage.NOT_FOUND)
    return station


RequestStation = Annotated[Station, Depends(load_station)]


def get_photo_path(station: Station) -> str:
    return station.photo_path or get_picture_path(station.id, station.setting)


def render_station_form(editor: RecordEditor, form: StationForm, station: Station) -> Response:
    return editor.render(
        "console/station_form.html",
        form,
        station,
        photo_path=get_photo_path(station),
        panorama_path=station.panorama_path or get_panorama_path(station.setting),
    )


@router.get("/stations")
async def show_stations(request: Request, session: RequestSession) -> Response:
    stations = await session.scalars(select(Station).order_by(Station.position, Station.id))
    return render_page(
        request, "console/stations.html", stations=list(stations), get_photo_path=get_photo_path
    )


@router.get("/stations/{station_id}")
async def show_station_form(editor: RequestEditor, station: RequestStation) -> Response:
    return render_station_form(editor, StationForm(obj=station), station)


@router.post("/stations/{station_id}")
async def update_station(
    request: Request, editor: RequestEditor, station: RequestStation
) -> Response:
    form = await StationForm.read_request(request)
    form.validate()
    if await editor.save(form, station):
        return editor.redirect_to_saved_record(station)
    return render_station_form(editor, form, station)
