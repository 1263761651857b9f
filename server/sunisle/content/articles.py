import math

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.content import schemas
from sunisle.content.localization import select_text
from sunisle.content.media import MediaUrlBuilder
from sunisle.content.models import Article, ArticleCategory
from sunisle.errors import NotFoundError
from sunisle.language import Language

# Speeds for reading aloud with a child.
CHINESE_CHARACTERS_PER_MINUTE = 250
ENGLISH_WORDS_PER_MINUTE = 150


def estimate_reading_minutes(article: Article, language: Language) -> int:
    if language is Language.EN:
        minutes = len(article.body_en.split()) / ENGLISH_WORDS_PER_MINUTE
    else:
        minutes = len(article.body_zh) / CHINESE_CHARACTERS_PER_MINUTE
    return max(1, math.ceil(minutes))


def summarize_article(
    article: Article, language: Language, media: MediaUrlBuilder
) -> schemas.ArticleSummary:
    return schemas.ArticleSummary(
        id=article.id,
        category=article.category,
        title=select_text(language, article.title_zh, article.title_en),
        summary=select_text(language, article.summary_zh, article.summary_en),
        cover_url=media.build_url(article.image_path) if article.image_path else None,
        cover_alt=select_text(language, article.image_alt_zh, article.image_alt_en) or None,
        reading_minutes=estimate_reading_minutes(article, language),
        updated_at=article.updated_at,
    )


async def list_articles(
    session: AsyncSession,
    *,
    category: ArticleCategory | None,
    language: Language,
    media: MediaUrlBuilder,
) -> list[schemas.ArticleSummary]:
    query = select(Article).where(Article.is_published).order_by(Article.position, Article.id)
    if category is not None:
        query = query.where(Article.category == category)
    return [summarize_article(article, language, media) for article in await session.scalars(query)]


async def get_article(
    session: AsyncSession, *, article_id: str, language: Language, media: MediaUrlBuilder
) -> schemas.Article:
    article = await session.get(Article, article_id)
    if article is None or not article.is_published:
        raise NotFoundError(f"No published article has id {article_id!r}")
    summary = summarize_article(article, language, media)
    return schemas.Article(
        **dict(summary),
        body=select_text(language, article.body_zh, article.body_en),
        image_urls=[summary.cover_url] if summary.cover_url else [],
        sources=article.sources,
    )
