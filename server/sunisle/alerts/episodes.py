"""Decides which bulletins continue an episode. A new episode makes phones notify again."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunisle.alerts.bulletins import Bulletin, FeedReport
from sunisle.alerts.levels import WarningKind
from sunisle.alerts.models import EpisodeRecord, ReportRecord
from sunisle.alerts.schemas import WARNING_LIST
from sunisle.alerts.sources import list_sources
from sunisle.alerts.warnings import (
    build_warnings,
    create_episode_id,
    group_by_county,
    group_by_earthquake,
)

# A reissue can come some minutes after the previous message has expired.
MAX_OBSERVED_GAP = timedelta(minutes=30)
# While a feed is unreadable, a warning is assumed to have been extended for this long.
MAX_UNOBSERVED_GAP = timedelta(hours=12)


def update_episodes(session: Session, kind: WarningKind, now: datetime) -> None:
    """Rebuild the episodes of `kind` from the stored reports of its feeds."""
    dataset_ids = [source.dataset_id for source in list_sources(kind)]
    records = session.scalars(
        select(ReportRecord).where(ReportRecord.dataset_id.in_(dataset_ids))
    ).all()
    reports = [FeedReport.model_validate_json(record.report) for record in records]
    checked_at = min(record.checked_at for record in records)
    episodes = session.scalars(select(EpisodeRecord).where(EpisodeRecord.kind == kind)).all()

    bulletins = _list_active_bulletins(reports, kind, now)
    if kind == WarningKind.EARTHQUAKE:
        bulletins_by_scope = group_by_earthquake(bulletins, [item.scope for item in episodes])
    else:
        bulletins_by_scope = group_by_county(bulletins)
    land_warnings = group_by_county(_list_active_bulletins(reports, WarningKind.TYPHOON, now))

    for episode in episodes:
        if _is_followed_by_a_gap(episode, bulletins_by_scope.get(episode.scope, []), now):
            session.delete(episode)
        elif episode.scope in bulletins_by_scope:
            _apply_bulletins(episode, bulletins_by_scope.pop(episode.scope))
        elif episode.scope in land_warnings:
            # A land warning only hides the sea warning, which reappears as the typhoon leaves.
            episode.ends_at = max(item.expires_at for item in land_warnings[episode.scope])
            episode.warnings = "[]"
        elif _is_cancelled(episode, reports) or checked_at > episode.ends_at + MAX_OBSERVED_GAP:
            session.delete(episode)
        else:
            episode.ends_at = min(episode.ends_at, now)
            episode.warnings = "[]"
    # A new episode can take the primary key of one that was deleted above.
    session.flush()

    for scope, scope_bulletins in bulletins_by_scope.items():
        episode_id = create_episode_id(kind, scope, scope_bulletins)
        episode = EpisodeRecord(kind=kind, scope=scope, episode_id=episode_id)
        _apply_bulletins(episode, scope_bulletins)
        session.add(episode)


def _list_active_bulletins(
    reports: list[FeedReport], kind: WarningKind, now: datetime
) -> list[Bulletin]:
    return [
        bulletin
        for report in reports
        for bulletin in report.bulletins
        if bulletin.kind == kind and bulletin.expires_at > now
    ]


def _is_followed_by_a_gap(episode: EpisodeRecord, bulletins: list[Bulletin], now: datetime) -> bool:
    if now > episode.ends_at + MAX_UNOBSERVED_GAP:
        return True
    # Tomorrow's heat warning can be issued minutes after today's has expired.
    onset_at = min((bulletin.onset_at for bulletin in bulletins), default=now)
    return episode.ends_at <= now and onset_at > now + MAX_OBSERVED_GAP


def _is_cancelled(episode: EpisodeRecord, reports: list[FeedReport]) -> bool:
    # A feed keeps its last cancellation for months, so only a later one counts.
    return any(
        code.startswith(episode.scope)
        for report in reports
        for cancellation in report.cancellations
        if cancellation.issued_at >= episode.issued_at
        for code in cancellation.township_codes
    )


def _apply_bulletins(episode: EpisodeRecord, bulletins: list[Bulletin]) -> None:
    episode.issued_at = max(bulletin.issued_at for bulletin in bulletins)
    episode.ends_at = max(bulletin.expires_at for bulletin in bulletins)
    warnings = build_warnings(episode.episode_id, bulletins)
    episode.warnings = WARNING_LIST.dump_json(warnings).decode()
