{% extends "console/layout.html" %}
{% import "console/macros.html" as console with context %}
{% block title %}{{ t('articles.title') }}{% endblock %}
{% block body_class %}accent-purple{% endblock %}
{% block content %}
{% set new_article_button %}
<a class="button" href="/console/new-article{% if selected_category %}?category={{ selected_category }}{% endif %}">{{ ui.icon('plus') }}{{ t('articles.new') }}</a>
{% endset %}
{% call ui.page_heading(t('articles.title'), t('articles.subtitle')) %}{{ new_article_button if articles else '' }}{% endcall %}
<nav class="chips" aria-label="{{ t('articles.category') }}">
  <a class="chip" href="/console/articles" {% if not selected_category %}aria-current="true"{% endif %}>{{ t('articles.all') }}</a>
  {% for category in categories %}
  <a class="chip" href="?category={{ category }}" {% if category == selected_category %}aria-current="true"{% endif %}>{{ t('articles.categories.' ~ category) }}</a>
  {% endfor %}
</nav>
{% if articles %}
<ul class="card list">
  {% for article in articles %}
  <li>
    <a class="row record-link" href="/console/articles/{{ article.id }}">
      {% if article.image_path %}
      <img class="thumbnail" src="/media/{{ article.image_path }}" alt="" loading="lazy">
      {% else %}
      <span class="icon-badge thumbnail">{{ ui.icon('article') }}</span>
      {% endif %}
      <div class="row wrap grow">
        <div class="grow row-text">
          <h2>{{ console.article_title(article) }}</h2>
          <p class="secondary">{{ t('articles.categories.' ~ article.category) }} · {{ format_date(article.updated_at) }}</p>
        </div>
        {{ console.status_badge(article) }}
      </div>
      {{ ui.icon('forward') }}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{% call ui.message_card('article', t('articles.empty_title'), t('articles.empty_text'), heading_level=2) %}{{ new_article_button }}{% endcall %}
{% endif %}
{% endblock %}
