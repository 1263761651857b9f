import asyncio
from datetime import datetime

from sunisle.geography.cells import find_cell
from sunisle.weather.index import WeatherIndex
from sunisle.weather.marine import serialize_coastal_forecast, serialize_tides
from sunisle.weather.snapshot import get_land_section


async def warm_section_caches(index: WeatherIndex, now: datetime) -> None:
    """Prepares each site's forecast, which takes longer than all the rest of a snapshot.

    Requests run between the sites.
    """
    for forecast in (*index.townships.values(), *index.recreation_points.items):
        if cell := find_cell(forecast.site.lat, forecast.site.lon):
            get_land_section(index, forecast, cell, now)
            await asyncio.sleep(0)
    for area in index.coastal_areas.items:
        serialize_coastal_forecast(area.documents[0], now.replace(minute=0))
        await asyncio.sleep(0)
    for table in index.tide_locations.items:
        serialize_tides(table.documents[0], now.date())
        await asyncio.sleep(0)
