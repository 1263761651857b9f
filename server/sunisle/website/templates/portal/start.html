{% extends "base.html" %}
{% block title %}{{ t('start.title') }}{% endblock %}
{% block body_class %}start-page{% endblock %}
{% block head %}
<meta name="description" content="{{ t('start.introduction') }}">
<link rel="stylesheet" href="/static/css/portal.css">
<script type="module" src="/static/js/example.js"></script>
{% endblock %}

{% macro route_card(icon_name, accent, name, path) %}
<a class="card stack route-card accent-{{ accent }}" href="/docs">
  <div class="row"><span class="icon-badge">{{ ui.icon(icon_name) }}</span><h3>{{ t('start.routes.' ~ name ~ '.title') }}</h3></div>
  <p class="secondary grow">{{ t('start.routes.' ~ name ~ '.text') }}</p>
  <code>{{ path }}</code>
</a>
{% endmacro %}

{% macro limit_card(name, request_count) %}
<div class="card stack">
  <h3>{{ t('start.limits.' ~ name ~ '.title') }}</h3>
  <p><span class="limit-value">{{ '{:,}'.format(request_count) }}</span> <span class="secondary">{{ t('start.limits.unit') }}</span></p>
  <p class="secondary">{{ t('start.limits.' ~ name ~ '.text') }}</p>
</div>
{% endmacro %}

{% block main %}
<section class="hero">
  <svg class="ridges" viewBox="0 0 1200 140" preserveAspectRatio="none" aria-hidden="true">
    <path class="far" d="M0 78 110 44l70 22L330 8l110 50 80-20 150 44 130-52 90 28 120-38 190 58v62H0z"/>
    <path class="near" d="M0 98c150-36 260 8 420 6s260-44 430-30 240 36 350 22v44H0z"/>
    <path class="ground" d="M0 128c220-18 420 6 620 2s380-20 580-8v18H0z"/>
  </svg>
  <div class="container">
    <div class="stack">
      <h1>{{ t('start.headline') }}</h1>
      <p class="introduction">{{ t('start.introduction') }}</p>
      <div class="row wrap actions-row">
        <a class="button" href="{{ '/keys' if user else '/account/register' }}">{{ t('start.get_key') }}</a>
        <a class="button tinted" href="/docs">{{ t('start.read_reference') }}</a>
      </div>
    </div>
    <section class="stack example" aria-label="{{ t('start.example.label') }}" aria-busy="true" data-error-text="{{ t('start.example.error') }}">
      <div class="chips">
        {% for name, path in example_paths.items() %}
        <button class="chip" aria-pressed="{{ loop.first | lower }}" data-path="{{ path }}">{{ t('start.example.places.' ~ name) }}</button>
        {% endfor %}
      </div>
      <div class="row example-readout" aria-live="polite">
        <span class="example-temperature">–</span>
        <div class="grow">
          <h3 class="example-summary">{{ t('start.example.loading') }}</h3>
          <small class="example-attribution"></small>
        </div>
      </div>
      {{ ui.code_block("curl --compressed '" ~ example_url ~ "'") }}
      <pre class="example-response" tabindex="0" role="region" aria-label="{{ t('start.example.response') }}"></pre>
    </section>
  </div>
</section>

<div class="container stack sections">
  <section class="stack">
    <h2>{{ t('start.routes.title') }}</h2>
    <div class="columns">
      {{ route_card('sun', 'blue', 'weather', 'GET /weather') }}
      {{ route_card('alert', 'amber', 'warnings', 'GET /warnings · WS /push/stream') }}
      {{ route_card('mountain', 'green', 'forecast_points', 'GET /forecast-points') }}
      {{ route_card('medical', 'red', 'medical', 'GET /medical') }}
      {{ route_card('article', 'purple', 'articles', 'GET /articles') }}
      {{ route_card('station', 'brown', 'stations', 'GET /stations') }}
    </div>
  </section>

  <section class="stack">
    <h2>{{ t('start.limits.title') }}</h2>
    <div class="columns">
      {{ limit_card('address', address_limit) }}
      {{ limit_card('key', key_limit) }}
    </div>
    <p class="secondary">{{ t('start.limits.exceeded') }}</p>
  </section>

  <section class="stack">
    <h2>{{ t('start.licence.title') }}</h2>
    <div class="card stack">
      <p>{{ t('start.licence.text') }}</p>
      {{ ui.code_block(t('start.licence.credit')) }}
      <p class="secondary">{{ t('start.licence.other_data') }}</p>
      <p><a href="https://data.gov.tw/license">{{ t('start.licence.link') }}</a></p>
    </div>
  </section>
</div>
{% endblock %}
