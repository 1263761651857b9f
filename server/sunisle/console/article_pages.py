from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy import select

from sunisle.console.editing import RecordId, RequestEditor, create_console_router
from sunisle.console.forms import ArticleForm, NewArticleForm
from sunisle.console.images import delete_uploaded_image
from sunisle.content.models import Article, ArticleCategory
from sunisle.dependencies import RequestContext, RequestSession
from sunisle.website.forms import add_field_error
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import ErrorPage, PageError

FORM_TEMPLATE = "console/article_form.html"

router = create_console_router()


async def load_article(session: RequestSession, article_id: RecordId) -> Article:
    # The row lock makes the version check and the save one atomic step.
    article = await session.get(Article, article_id, with_for_update=True)
    if article is None:
        raise PageError(ErrorPage.NOT_FOUND)
    return article


RequestArticle = Annotated[Article, Depends(load_article)]


@router.get("")
async def show_console(request: Request) -> Response:
    return redirect_to(request, "/console/articles")


@router.get("/articles")
async def show_articles(
    request: Request, session: RequestSession, category: ArticleCategory | None = None
) -> Response:
    query = select(Article).order_by(Article.is_published, Article.position, Article.id)
    if category is not None:
        query = query.where(Article.category == category)
    return render_page(
        request,
        "console/articles.html",
        articles=list(await session.scalars(query)),
        categories=list(ArticleCategory),
        selected_category=category,
    )


@router.get("/new-article")
async def show_new_article_form(
    editor: RequestEditor, category: ArticleCategory | None = None
) -> Response:
    return editor.render(FORM_TEMPLATE, NewArticleForm(category=category), Article())


@router.post("/new-article")
async def create_article(
    request: Request, session: RequestSession, editor: RequestEditor
) -> Response:
    form = await NewArticleForm.read_request(request)
    form.validate()
    if await session.get(Article, form.id.data) is not None:
        add_field_error(form.id, "articles.duplicate_id")
    article = Article()
    if await editor.save(form, article):
        return editor.redirect_to_saved_record(article)
    return editor.render(FORM_TEMPLATE, form, article)


@router.get("/articles/{article_id}")
async def show_article_form(editor: RequestEditor, article: RequestArticle) -> Response:
    return editor.render(FORM_TEMPLATE, ArticleForm(obj=article), article)


@router.post("/articles/{article_id}")
async def update_article(
    request: Request, editor: RequestEditor, article: RequestArticle
) -> Response:
    form = await ArticleForm.read_request(request)
    form.validate()
    if await editor.save(form, article):
        return editor.redirect_to_saved_record(article)
    return editor.render(FORM_TEMPLATE, form, article)


@router.post("/articles/{article_id}/delete")
async def delete_article(
    request: Request, session: RequestSession, context: RequestContext, article: RequestArticle
) -> Response:
    await session.delete(article)
    await session.commit()
    await delete_uploaded_image(context.settings.media_directory, article.image_path)
    return redirect_to(request, "/console/articles", message_key="articles.deleted")
