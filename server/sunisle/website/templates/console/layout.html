{% extends "base.html" %}
{% block head %}<link rel="stylesheet" href="/static/css/console.css">{% endblock %}
{% block navigation %}
{{ ui.navigation_link('/console/articles', t('articles.title')) }}
{{ ui.navigation_link('/console/stations', t('stations.title')) }}
{{ ui.navigation_link('/console/feeds', t('feeds.title')) }}
{% endblock %}
