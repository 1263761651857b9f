"""Small replies in the wire format of CWA's warning feeds. Times are on 2026-09-24."""

RAIN = "W-C0033-003"
RAIN_FALLBACK = "W-C0033-002"
HEAT = "W-C0033-005"
TYPHOON = "W-C0034-001"
EARTHQUAKES = "E-A0015-001"
LOCAL_EARTHQUAKES = "E-A0016-001"
WAVES = "O-B0070-001"

DAAN = "6300300"
WENSHAN = "6300800"
BANQIAO = "6500100"


def list_ids(warnings):
    return [warning.id for warning in warnings]


def format_time(time):
    return time if time is None or "T" in time else f"2026-09-24T{time}:00+08:00"


def build_info(*geocodes, label="大雨", effective="04:00", expires="10:00", **overrides):
    return {
        "urgency": "Future",
        "effective": format_time(effective),
        "onset": format_time(effective),
        "expires": format_time(expires),
        "headline": "特報",
        "description": "局部大雨。",
        "parameter": [{"valueName": "severity_level", "value": label}],
        "area": [{"areaDesc": "", "geocode": {"value": code}} for code in geocodes or [DAAN]],
    } | overrides


def build_cap_reply(*infos):
    return {"success": "true", "records": {"info": list(infos)}}


def build_rain_reply(*geocodes, **options):
    return build_cap_reply(build_info(*geocodes, **options))


def build_cancellation(*geocodes, effective):
    return build_info(*geocodes, effective=effective, urgency="Past", headline="解除大雨特報")


def build_cancellation_reply(effective):
    return build_cap_reply(build_cancellation("63", "65", effective=effective))


def build_typhoon_reply(*, sea_areas, county_codes=(), **options):
    areas = [{"areaDesc": name, "polygon": "25,122 26,122 26,123"} for name in sea_areas]
    areas += [{"areaDesc": "", "geocode": {"value": code}} for code in county_codes]
    return build_cap_reply(build_info(area=areas, **options))


def build_fallback_reply(*area_names, issue_time):
    record = {
        "datasetInfo": {
            "datasetDescription": "大雨特報",
            "issueTime": f"2026-09-24 {issue_time}:00",
            "validTime": {"endTime": "2026-09-24 12:00:00"},
        },
        "contents": {"content": {"contentText": "局部大雨。"}},
    }
    if area_names:
        locations = [{"locationName": name} for name in area_names]
        info = {"phenomena": "大雨", "affectedAreas": {"location": locations}}
        record["hazardConditions"] = {"hazards": {"hazard": [{"info": info}]}}
    return {"records": {"record": [record]}}


def build_earthquake(origin_time, intensities, *, second=0):
    return {
        "EarthquakeNo": 115000,
        "ReportContent": "有感地震。",
        "EarthquakeInfo": {"OriginTime": f"2026-09-24 {origin_time}:{second:02}"},
        "Intensity": {
            "ShakingArea": [
                {"CountyName": name, "AreaIntensity": value} for name, value in intensities.items()
            ]
        },
    }


def build_earthquake_reply(*earthquakes):
    return {"records": {"Earthquake": list(earthquakes)}}


def build_sea_reply(statuses, root="cwaopendata"):
    stations = [
        {
            "Location": {
                "StationName": name,
                "StationObsTimes": {
                    "StationObsTime": {
                        "EndTime": format_time("04:00"),
                        "WeatherElements": {"WarningStatus": status},
                    }
                },
            }
        }
        for name, status in statuses.items()
    ]
    return {root: {"Resources": {"Resource": {"Data": {"SeaSurfaceObs": stations}}}}}
