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
    EpisodeKey,
    build_warnings,
    create_episode_id,
    group_by_episode,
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
    bulletins_by_key = group_by_episode(
        bulletin
        for report in reports
        for bulletin in report.bulletins
        if bulletin.kind == kind and bulletin.expires_at > now
    )

    for episode in session.scalars(select(EpisodeRecord).where(EpisodeRecord.kind == kind)).all():
        key = EpisodeKey(kind, episode.scope)
        if now > episode.ends_at + MAX_UNOBSERVED_GAP:
            session.delete(episode)
        elif key in bulletins_by_key:
            _apply_bulletins(episode, bulletins_by_key.pop(key))
        elif _is_cancelled(episode, reports) or checked_at > episode.ends_at + MAX_OBSERVED_GAP:
            session.delete(episode)
        else:
            episode.ends_at = min(episode.ends_at, now)
            episode.warnings = "[]"
    # A new episode can take the primary key of one that was deleted above.
    session.flush()

    for key, bulletins in bulletins_by_key.items():
        episode_id = create_episode_id(key, bulletins)
        episode = EpisodeRecord(kind=kind, scope=key.scope, episode_id=episode_id)
        _apply_bulletins(episode, bulletins)
        session.add(episode)


def _is_cancelled(episode: EpisodeRecord, reports: list[FeedReport]) -> bool:
    # A feed keeps its last cancellation for months, so only a later one counts.
    return any(
        report.has_cancellation and report.issued_at and report.issued_at >= episode.issued_at
        for report in reports
    )


def _apply_bulletins(episode: EpisodeRecord, bulletins: list[Bulletin]) -> None:
    episode.issued_at = max(bulletin.issued_at for bulletin in bulletins)
    episode.ends_at = max(bulletin.expires_at for bulletin in bulletins)
    warnings = build_warnings(episode.episode_id, bulletins)
    episode.warnings = WARNING_LIST.dump_json(warnings).decode()
