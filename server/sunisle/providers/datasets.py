"""Ids of CWA's forecast datasets, which are numbered per county and per category."""

from sunisle.weather.schemas import PointCategory

THREE_DAY_NUMBERS_BY_COUNTY = {
    "10002": 1,
    "68000": 5,
    "10004": 9,
    "10005": 13,
    "10007": 17,
    "10008": 21,
    "10009": 25,
    "10010": 29,
    "10013": 33,
    "10014": 37,
    "10015": 41,
    "10016": 45,
    "10017": 49,
    "10018": 53,
    "10020": 57,
    "63000": 61,
    "64000": 65,
    "65000": 69,
    "66000": 73,
    "67000": 77,
    "09007": 81,
    "09020": 85,
}
WEEK_NUMBERS_BY_CATEGORY: dict[PointCategory, int] = {
    "mountain": 33,
    "forest": 57,
    "national_park": 39,
    "scenic_area": 45,
    "beach": 3,
    "stargazing": 69,
    "port": 51,
    "sea_fishing": 21,
}

# Each value is the 3-day id and the 1-week id.
TOWNSHIP_DATASET_IDS = {
    county_code: (f"F-D0047-{number:03}", f"F-D0047-{number + 2:03}")
    for county_code, number in THREE_DAY_NUMBERS_BY_COUNTY.items()
}
RECREATION_DATASET_IDS = {
    category: (f"F-B0053-{number + 2:03}", f"F-B0053-{number:03}")
    for category, number in WEEK_NUMBERS_BY_CATEGORY.items()
}
