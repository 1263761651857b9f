{% extends "base.html" %}
{% block title %}{{ t('navigation.reference') }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/swagger/swagger-ui.css">
<link rel="stylesheet" href="/static/css/reference.css">
<script defer src="/static/swagger/swagger-ui-bundle.js"></script>
<script type="module" src="/static/js/reference.js"></script>
{% endblock %}
{% block content %}
{% call ui.page_heading(t('navigation.reference'), t('reference.subtitle')) %}
<a class="button tinted" href="{{ openapi_url }}">{{ t('reference.download') }}</a>
{% endcall %}
<div id="reference" lang="en" data-openapi-url="{{ openapi_url }}"></div>
{# OpenAPI cannot describe a WebSocket. #}
<section class="card stack">
  <h2>{{ t('reference.stream.title') }}</h2>
  <p>{{ t('reference.stream.text') }}</p>
  {{ ui.code_block(stream_url) }}
  <dl class="stack">
    {% for message_type in ('token', 'update', 'heartbeat') %}
    <div>
      <dt><code>"type": "{{ message_type }}"</code></dt>
      <dd class="secondary">{{ t('reference.stream.' ~ message_type) }}</dd>
    </div>
    {% endfor %}
  </dl>
</section>
{% endblock %}
